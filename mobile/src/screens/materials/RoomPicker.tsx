import type { DesignModel, DesignRoom } from '@saoek/domain'
import { useState, type ReactNode } from 'react'
import { Chip } from '../../components/Chip'
import { FloorPlan } from '../../components/FloorPlan'
import { Row } from '../../components/Layout'
import { Menu, MenuRow } from '../../components/Menu'
import { Segments } from '../../components/Segments'
import { Sheet } from '../../components/Sheet'
import { Text } from '../../components/Text'
import { useWords } from '../../i18n'
import { useContentBox } from '../../theme'

const WIDEST_PLAN = 600

interface RoomPickerProps {
  model: DesignModel
  room: DesignRoom | undefined
  onChange: (room: DesignRoom | undefined) => void
}

export function RoomPicker({ model, room, onChange }: RoomPickerProps): ReactNode {
  const words = useWords('materials')
  const { rooms, storeys } = useWords('ideas')
  const width = Math.min(useContentBox().width, WIDEST_PLAN)
  const [isOpen, setOpen] = useState(false)
  const [level, setLevel] = useState('0')
  if (model.storeys.flatMap((storey) => storey.rooms).length < 2) return null

  function choose(tapped: DesignRoom): void {
    onChange(tapped)
    setOpen(false)
  }

  return (
    <>
      <Menu>
        <MenuRow
          icon="map-outline"
          label={words.byRoom}
          hint={words.tapRoom}
          onPress={() => setOpen(true)}
        />
      </Menu>
      {room && (
        <Row>
          <Chip
            removable
            label={`${rooms[room.kind]} ${room.width}×${room.depth}`}
            onPress={() => onChange(undefined)}
          />
          <Text variant="caption" color="second" grow>
            {words.wholeDesign}
          </Text>
        </Row>
      )}
      {isOpen && (
        <Sheet title={words.byRoom} onClose={() => setOpen(false)}>
          {model.storeys.length > 1 && (
            <Segments
              options={Object.fromEntries(model.storeys.map((_, index) => [index, storeys[index]]))}
              value={level}
              onChange={setLevel}
            />
          )}
          <FloorPlan
            model={model}
            level={Number(level)}
            width={width}
            chosenRoomId={room?.id}
            onRoomPress={choose}
          />
        </Sheet>
      )}
    </>
  )
}
