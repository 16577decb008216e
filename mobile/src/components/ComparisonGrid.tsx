import type { ComparisonRow, Picture } from '@saoek/domain'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { useWords } from '../i18n'
import { makeStyles, radius, space } from '../theme'
import { Card } from './Card'
import { Icon } from './Icon'
import { Column, Row } from './Layout'
import { Photo } from './Photo'
import { Bone, Skeleton } from './Skeleton'
import { Text } from './Text'
import { useTextRoom } from './useRoom'

interface Compared {
  id: string
  name: string
  pictures: Picture[]
}

interface GridProps {
  columns: Compared[]
  /** A cell's second line is a note. */
  rows: ComparisonRow[]
}

interface CellProps {
  cell: ComparisonRow['cells'][number]
  of: Compared
  isFirst: boolean
  /** On a line of its own, beside its picture. */
  stacked: boolean
}

// A price in millions just fits.
const NARROWEST_COLUMN = 72

function Cell({ cell: { text, isBest }, of, isFirst, stacked }: CellProps): ReactNode {
  const styles = useStyles()
  const { best } = useWords('shop').compare
  const [value, ...notes] = (text ?? '–').split('\n')
  const align = stacked ? undefined : 'center'
  const words = (
    <>
      <Text variant="caption" strong={isBest} align={align} color={isBest ? 'green' : 'text'}>
        {value}
      </Text>
      {notes.map((note) => (
        <Text key={note} variant="caption" color="second" align={align}>
          {note}
        </Text>
      ))}
      {isBest && (
        <Row gap="xs" style={!stacked && styles.centred}>
          <Icon name="checkmark-circle" size={14} color="green" />
          <Text variant="tag" color="green">
            {best}
          </Text>
        </Row>
      )}
    </>
  )
  return (
    <View
      accessible
      role="group"
      aria-label={[of.name, text ?? '–', isBest ? best : ''].join(', ')}
      style={[
        stacked ? styles.line : [styles.cell, !isFirst && styles.divided],
        isBest && styles.best,
      ]}
    >
      {stacked && <Photo picture={of.pictures[0]} width={44} style={styles.picture} />}
      {stacked ? <View style={styles.fill}>{words}</View> : words}
    </View>
  )
}

/** Sentences are too long for a column, so each one's stand under its name. */
function Lists({ row, columns }: { row: ComparisonRow; columns: Compared[] }): ReactNode {
  const styles = useStyles()
  return row.cells.map(({ text }, index) => (
    <View key={columns[index].id} style={styles.label}>
      <Text variant="caption" strong>
        {columns[index].name}
      </Text>
      <Text variant="caption" color="second">
        {text?.replace(/^/gm, '• ') ?? '–'}
      </Text>
    </View>
  ))
}

/** A label spans the columns, so that four of them fit a small phone with nothing off the side. */
export function ComparisonGrid({ columns, rows }: GridProps): ReactNode {
  const styles = useStyles()
  const stacked = useTextRoom() / columns.length < NARROWEST_COLUMN
  return (
    <Card flush>
      {rows.map((row) => (
        <View key={row.key} testID={`compare-${row.key}`}>
          <View style={[styles.label, styles.band]}>
            <Text variant="caption" strong role="heading" aria-level={3}>
              {row.label}
            </Text>
            {row.cells.some(({ isBest }) => isBest) && !!row.help && (
              <Text variant="caption" color="second">
                {row.help}
              </Text>
            )}
          </View>
          {row.key === 'includes' ? (
            <Lists row={row} columns={columns} />
          ) : (
            <View style={!stacked && styles.columns}>
              {row.cells.map((cell, index) => (
                <Cell
                  key={columns[index].id}
                  cell={cell}
                  of={columns[index]}
                  isFirst={index === 0}
                  stacked={stacked}
                />
              ))}
            </View>
          )}
        </View>
      ))}
    </Card>
  )
}

/** `head` is the bone of the picture over each column. */
export function ComparisonSkeleton({ count, head }: { count: number; head: ReactNode }): ReactNode {
  const styles = useStyles()
  const across = (bones: ReactNode): ReactNode => (
    <Row>
      {Array.from({ length: count }, (_, place) => (
        <Column key={place} gap="sm" grow style={styles.bones}>
          {bones}
          <Bone width="60%" />
        </Column>
      ))}
    </Row>
  )
  return (
    <Skeleton>
      {across(head)}
      <Card flush>
        {[0, 1, 2, 3, 4, 5].map((row) => (
          <View key={row}>
            <View style={[styles.label, styles.band]}>
              <Bone width={row % 2 ? 80 : 120} height={18} />
            </View>
            {across(null)}
          </View>
        ))}
      </Card>
    </Skeleton>
  )
}

const useStyles = makeStyles(({ colors }) => ({
  columns: { flexDirection: 'row' },
  label: { paddingHorizontal: space.md, paddingVertical: 6 },
  band: { backgroundColor: colors.inset },
  cell: { flex: 1, justifyContent: 'center', paddingHorizontal: 2, paddingVertical: 10 },
  divided: { borderLeftWidth: 1, borderColor: colors.outline },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.sm },
  picture: { width: 44, height: 44, borderRadius: radius.tile },
  fill: { flex: 1 },
  best: { backgroundColor: colors.greenTint },
  centred: { justifyContent: 'center' },
  bones: { alignItems: 'center', paddingVertical: space.md },
}))
