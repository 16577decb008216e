import { keepingProducts, MaterialListName } from '@saoek/domain'
import { randomUUID } from 'expo-crypto'
import { useState, type ReactNode } from 'react'
import { FormText } from '../../components/FormFields'
import { FormSheet } from '../../components/FormSheet'
import { useCheckedForm } from '../../hooks/forms'
import { useSaveMaterialList, type Materials } from '../../hooks/materials'
import { useWords } from '../../i18n'
import { useStack } from '../../navigation/hooks'
import { setMaterialDraft } from '../../store/materialDrafts'

/** Saves a design's list under a name, or renames a saved one. */
export function NameSheet({
  materials,
  onClose,
}: {
  materials: Materials
  onClose: () => void
}): ReactNode {
  const { source, sheet, selection, priced } = materials
  const words = useWords('materials')
  const stack = useStack()
  const isNew = source.kind === 'idea'
  const [id] = useState(() => (isNew ? randomUUID() : source.id))
  const { isPending, mutateAsync: send } = useSaveMaterialList(id)
  const form = useCheckedForm(MaterialListName, { name: sheet.name })

  async function save({ name }: { name: string }): Promise<void> {
    await send({ name, ideaId: sheet.ideaId, selection: keepingProducts(selection, priced.lines) })
    setMaterialDraft(source.id, undefined)
    if (isNew) stack.replace('MaterialList', { id })
  }

  return (
    <FormSheet
      title={isNew ? words.save : words.rename}
      form={form}
      change={{ isPending, mutateAsync: save }}
      onClose={onClose}
    >
      <FormText control={form.control} name="name" label={words.name} selectTextOnFocus />
    </FormSheet>
  )
}
