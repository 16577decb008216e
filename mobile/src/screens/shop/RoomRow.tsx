import { floorAreaOf, formatQuantity, KeptRoom, wallAreaOf, type JobSurface } from '@saoek/domain'
import { useState, type ReactNode } from 'react'
import { Button } from '../../components/Button'
import { FieldRow } from '../../components/FieldRow'
import { FormText, FormToggle } from '../../components/FormFields'
import { Menu, MenuRow } from '../../components/Menu'
import { Sheet } from '../../components/Sheet'
import { Text } from '../../components/Text'
import { useCheckedForm } from '../../hooks/forms'
import { useWords } from '../../i18n'
import { useShop } from '../../store/shop'

/** The surfaces that a room's measurements alone decide. */
export const ROOM_SURFACES: JobSurface[] = ['floor', 'walls', 'ceiling']
export const UNMEASURED_ROOM = { widthM: '', depthM: '', heightM: 2.6, openingsM2: 1.6 }

interface RoomProps {
  /** Whether a room measured for the first time starts as a wet one. */
  isLikelyWet?: boolean
}

function RoomSheet({
  isLikelyWet = false,
  onClose,
}: RoomProps & { onClose: () => void }): ReactNode {
  const words = useWords('shop')
  const { save } = useWords('common')
  const kept = useShop((shop) => shop.room)
  const { control, handleSubmit, formState } = useCheckedForm(
    KeptRoom,
    kept ?? { ...UNMEASURED_ROOM, isWet: isLikelyWet },
  )

  function keep(room: KeptRoom | null): void {
    useShop.setState({ room })
    onClose()
  }

  const field = (name: keyof typeof UNMEASURED_ROOM): ReactNode => (
    <FormText
      control={control}
      name={name}
      label={words.job.figures[name]}
      suffix={words.job.units[name]}
      inputMode="decimal"
      selectTextOnFocus
    />
  )
  return (
    <Sheet
      title={words.room.title}
      onClose={onClose}
      unsaved={formState.isDirty}
      footer={<Button label={save} onPress={handleSubmit(keep)} />}
    >
      <FieldRow>
        {field('widthM')}
        {field('depthM')}
      </FieldRow>
      <FieldRow>
        {field('heightM')}
        {field('openingsM2')}
      </FieldRow>
      <Text variant="caption" color="second">
        {words.room.openingsHint}
      </Text>
      <FormToggle control={control} name="isWet" label={words.room.wet} />
      {kept && (
        <Button small variant="bareDanger" label={words.room.forget} onPress={() => keep(null)} />
      )}
    </Sheet>
  )
}

export function RoomRow(props: RoomProps): ReactNode {
  const words = useWords('shop').room
  const room = useShop((shop) => shop.room)
  const [isOpen, setOpen] = useState(false)
  return (
    <>
      <Menu>
        <MenuRow
          icon="scan-outline"
          label={room ? words.sized(`${room.widthM} × ${room.depthM}`) : words.invite}
          hint={
            room
              ? words.summary(formatQuantity(floorAreaOf(room)), formatQuantity(wallAreaOf(room)))
              : words.inviteHint
          }
          onPress={() => setOpen(true)}
        />
      </Menu>
      {isOpen && <RoomSheet {...props} onClose={() => setOpen(false)} />}
    </>
  )
}
