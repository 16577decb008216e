import type { Address } from '@saoek/domain'
import type { ReactNode } from 'react'
import { Button } from '../../components/Button'
import { Icon } from '../../components/Icon'
import { Column } from '../../components/Layout'
import { Sheet } from '../../components/Sheet'
import { Tap } from '../../components/Tap'
import { useWords } from '../../i18n'
import { makeStyles, radius, space } from '../../theme'
import { AddressText } from '../addresses/AddressText'

interface AddressPickerProps {
  addresses: Address[]
  chosenId: string | undefined
  onAdd: () => void
  onClose: (chosen?: Address) => void
}

export function AddressPicker({
  addresses,
  chosenId,
  onAdd,
  onClose,
}: AddressPickerProps): ReactNode {
  const styles = useStyles()
  const words = useWords('addresses')
  return (
    <Sheet
      title={words.choose}
      onClose={onClose}
      footer={<Button variant="outlined" icon="add" label={words.add} onPress={onAdd} />}
    >
      <Column role="radiogroup" aria-label={words.choose}>
        {addresses.map((address) => {
          const chosen = address.id === chosenId
          return (
            <Tap
              key={address.id}
              role="radio"
              aria-checked={chosen}
              onPress={() => onClose(address)}
              style={[styles.option, chosen && styles.chosen]}
            >
              <Icon
                name={chosen ? 'radio-button-on' : 'radio-button-off'}
                size={22}
                color={chosen ? 'green' : 'control'}
              />
              <AddressText address={address} />
            </Tap>
          )
        })}
      </Column>
    </Sheet>
  )
}

const useStyles = makeStyles(({ colors }) => ({
  option: {
    flexDirection: 'row',
    gap: space.md,
    padding: space.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.skeleton,
  },
  chosen: { borderColor: colors.green },
}))
