import type { IdeaBoard, SavedIdea } from '@saoek/domain'
import { useState, type ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { Button } from '../../components/Button'
import { Checkbox } from '../../components/Checkbox'
import { Chip } from '../../components/Chip'
import { Row } from '../../components/Layout'
import { ListPage } from '../../components/ListPage'
import { Notice } from '../../components/Notice'
import { Rail } from '../../components/Rail'
import { RoundButton } from '../../components/RoundButton'
import { Text } from '../../components/Text'
import { useBoards, useSavedIdeas, useSavedIds } from '../../hooks/savedIdeas'
import { useWords } from '../../i18n'
import { toast } from '../../lib/feedback'
import { openTab, useStack } from '../../navigation/hooks'
import { space } from '../../theme'
import { BoardSheet, FilingSheet } from './BoardSheets'
import { MOST_COMPARED_HOUSES } from './CompareIdeasScreen'
import { IdeaCard } from './IdeaCard'
import { useIdeaGrid } from './IdeaGrid'

export function SavedIdeasScreen(): ReactNode {
  const { saved: words } = useWords('ideas')
  const { all } = useWords('common')
  const { navigate } = useStack()
  const boards = useBoards()
  const savedIds = useSavedIds()
  const [boardId, setBoardId] = useState<string>()
  const [edited, setEdited] = useState<{ board?: IdeaBoard }>()
  const [filed, setFiled] = useState<SavedIdea>()
  const [everTicked, setTicked] = useState<string[]>([])
  const board = boards.find(({ id }) => id === boardId)
  const ticked = everTicked.filter((id) => savedIds.includes(id))

  function changeTick(id: string, on: boolean): void {
    if (on && ticked.length === MOST_COMPARED_HOUSES) toast.problem(words.compareLimit)
    else setTicked(on ? [...ticked, id] : ticked.filter((other) => other !== id))
  }

  return (
    <>
      <ListPage
        {...useIdeaGrid()}
        title={words.title}
        actions={
          board && (
            <RoundButton
              icon="create-outline"
              label={words.editBoard}
              onPress={() => setEdited({ board })}
            />
          )
        }
        header={
          <>
            <Rail>
              <Chip
                radio
                label={all}
                count={savedIds.length || undefined}
                chosen={!board}
                onPress={() => setBoardId(undefined)}
              />
              {boards.map(({ id, name, count }) => (
                <Chip
                  key={id}
                  radio
                  label={name}
                  count={count}
                  chosen={id === boardId}
                  onPress={() => setBoardId(id)}
                />
              ))}
              <Chip icon="add" label={words.newBoard} onPress={() => setEdited({})} />
            </Rail>
            {!!board?.note && <Text color="second">{board.note}</Text>}
          </>
        }
        query={useSavedIdeas(board?.id)}
        renderItem={(idea) => (
          <IdeaCard idea={idea}>
            {!!idea.note && (
              <Text variant="caption" numberOfLines={3} style={styles.note}>
                {idea.note}
              </Text>
            )}
            <Row between gap="none" style={styles.controls}>
              {idea.category === 'house' && (
                <Checkbox
                  label={words.compareNamed(idea.title)}
                  text={words.compare}
                  checked={ticked.includes(idea.id)}
                  onChange={(on) => changeTick(idea.id, on)}
                />
              )}
              <RoundButton
                variant="bare"
                icon={idea.boardId ? 'folder' : 'folder-outline'}
                label={words.file(idea.title)}
                onPress={() => setFiled(idea)}
                style={styles.folder}
              />
            </Row>
          </IdeaCard>
        )}
        empty={
          board ? (
            <Notice
              icon="folder-outline"
              title={words.emptyBoardTitle}
              body={words.emptyBoardBody}
            />
          ) : (
            <Notice
              icon="heart-outline"
              title={words.emptyTitle}
              body={words.emptyBody}
              action={{ label: words.browse, onPress: () => openTab('Ideas') }}
            />
          )
        }
        footer={
          ticked.length > 0 && (
            <Button
              label={words.compareCount(ticked.length)}
              disabled={ticked.length < 2}
              onPress={() => navigate('CompareIdeas', { ids: ticked.join() })}
            />
          )
        }
      />
      {edited && <BoardSheet board={edited.board} onClose={() => setEdited(undefined)} />}
      {filed && <FilingSheet idea={filed} onClose={() => setFiled(undefined)} />}
    </>
  )
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: space.md },
  controls: { marginTop: 'auto', paddingLeft: 10 },
  folder: { marginLeft: 'auto' },
})
