import { IdeaBoardForm, SavedIdeaForm, type IdeaBoard, type SavedIdea } from '@saoek/domain'
import type { ReactNode } from 'react'
import { useController } from 'react-hook-form'
import { Choices } from '../../components/Choices'
import { DangerLink } from '../../components/DangerLink'
import { FormText } from '../../components/FormFields'
import { FormSheet } from '../../components/FormSheet'
import { useCheckedForm } from '../../hooks/forms'
import { useBoards, useDeleteBoard, useFileIdea, useStoreBoard } from '../../hooks/savedIdeas'
import { useWords } from '../../i18n'

function DeleteBoard({ board, onDone }: { board: IdeaBoard; onDone: () => void }): ReactNode {
  const { saved: words } = useWords('ideas')
  return (
    <DangerLink
      label={words.deleteBoard}
      question={board.name}
      consequence={words.deleteBoardBody}
      change={useDeleteBoard(board.id)}
      onDone={onDone}
    />
  )
}

export function BoardSheet({
  board,
  onClose,
}: {
  board?: IdeaBoard
  onClose: () => void
}): ReactNode {
  const { saved: words } = useWords('ideas')
  const form = useCheckedForm(IdeaBoardForm, { name: board?.name ?? '', note: board?.note ?? '' })
  return (
    <FormSheet
      title={board ? words.editBoard : words.newBoard}
      form={form}
      change={useStoreBoard(board?.id)}
      onClose={onClose}
    >
      <FormText control={form.control} name="name" label={words.boardName} />
      <FormText control={form.control} name="note" label={words.note} optional multiline />
      {board && <DeleteBoard board={board} onDone={onClose} />}
    </FormSheet>
  )
}

/** Moves a saved idea to a board, and keeps a note on it. */
export function FilingSheet({
  idea,
  onClose,
}: {
  idea: SavedIdea
  onClose: () => void
}): ReactNode {
  const { saved: words } = useWords('ideas')
  const boards = useBoards()
  const form = useCheckedForm(SavedIdeaForm, { boardId: idea.boardId, note: idea.note })
  const { value, onChange } = useController({ control: form.control, name: 'boardId' }).field
  const options: Record<string, string> = {
    '': words.noBoard,
    ...Object.fromEntries(boards.map(({ id, name }) => [id, name])),
  }
  return (
    <FormSheet title={idea.title} form={form} change={useFileIdea(idea.id)} onClose={onClose}>
      {boards.length > 0 && (
        <Choices
          label={words.board}
          options={options}
          value={value ?? ''}
          onChange={(id) => onChange(id || null)}
        />
      )}
      <FormText control={form.control} name="note" label={words.note} optional multiline />
    </FormSheet>
  )
}
