import { groupDigits, type ImportReport } from '@saoek/domain'
import { useState, type ReactNode } from 'react'
import { Banner } from '../../components/Banner'
import { Button } from '../../components/Button'
import { Figures } from '../../components/Figures'
import { IconSquare } from '../../components/Icon'
import { RecordCard } from '../../components/RecordCard'
import { Text } from '../../components/Text'
import { useWords } from '../../i18n'

const ROWS_AT_A_TIME = 30

export function ImportPreview({ report }: { report: ImportReport }): ReactNode {
  const words = useWords('productDesk').import
  const [shown, setShown] = useState(ROWS_AT_A_TIME)
  const { created, updated, unchanged, changes, errors, errorCount, ignoredColumns } = report
  const listed = errorCount ? errors.length : changes.length
  const unlisted = (errorCount || created + updated) - listed
  return (
    <>
      {ignoredColumns.length > 0 && (
        <Banner tone="amber" message={words.ignored(ignoredColumns.join(', '))} />
      )}
      {errorCount > 0 ? (
        <>
          <Banner
            tone="red"
            title={words.errors(groupDigits(errorCount))}
            message={words.errorsBody}
          />
          {errors.slice(0, shown).map(({ row, column, message }, index) => (
            <RecordCard
              key={index}
              leading={<IconSquare name="alert" tone="red" size={28} />}
              title={`${words.row(row)} · ${column}`}
              lines={[]}
            >
              <Text color="second">{message}</Text>
            </RecordCard>
          ))}
        </>
      ) : (
        <>
          <Figures
            figures={[
              { icon: 'add-circle-outline', label: words.created, value: groupDigits(created) },
              { icon: 'create-outline', label: words.updated, value: groupDigits(updated) },
              {
                icon: 'checkmark-circle-outline',
                label: words.unchanged,
                value: groupDigits(unchanged),
              },
            ]}
          />
          {listed === 0 && <Banner tone="green" message={words.nothing} />}
          {changes.slice(0, shown).map(({ row, sku, name, fields }) => (
            <RecordCard
              key={row}
              leading={
                fields.length ? (
                  <IconSquare name="create-outline" tone="blue" />
                ) : (
                  <IconSquare name="add" />
                )
              }
              title={name}
              lines={[
                `${words.row(row)} · ${sku}`,
                ...fields.map(
                  ({ column, from, to }) => `${column}: ${from || words.blank} → ${to}`,
                ),
              ]}
            />
          ))}
        </>
      )}
      {shown < listed ? (
        <Button
          variant="bare"
          label={words.more}
          onPress={() => setShown(shown + ROWS_AT_A_TIME)}
        />
      ) : (
        unlisted > 0 && (
          <Text color="second" align="center">
            {words.unlisted(groupDigits(unlisted))}
          </Text>
        )
      )}
    </>
  )
}
