// Orders of rooms that work along a strip, from the back of the plot to the street.
import { slotChoices, type Slot } from '../draft'

const DAY_ROOMS = slotChoices(`kitchen living | kitchen dining living | kitchen dining living
  | thai_kitchen kitchen dining living | thai_kitchen kitchen living`)

/** A family house has a dining room. A smaller one may eat in the kitchen or the living room. */
export const dayRoomsFor = (bedrooms: number): Slot[][] =>
  bedrooms > 2 ? DAY_ROOMS.filter((slots) => slots.includes('dining')) : DAY_ROOMS

export const NIGHT_ROOMS =
  slotChoices(`lobby bedroom | bathroom bedroom | bedroom lobby bedroom | bedroom lobby bedroom
  | bedroom bathroom bedroom | office lobby bedroom | bedroom lobby office | ensuite bedroom lobby bedroom
  | laundry lobby bedroom | bedroom lobby buddha_room bedroom | ensuite bedroom bedroom
  | bedroom lobby bedroom bedroom | ensuite bedroom lobby bedroom bedroom`)

export const SIDE_ROOMS =
  slotChoices(`ensuite bedroom | ensuite bedroom | bedroom | office | ensuite bedroom office
  | ensuite bedroom bedroom | bedroom lobby bedroom | ensuite bedroom buddha_room`)

export const DOWNSTAIRS_ROOMS =
  slotChoices(`bedroom lobby | office lobby | laundry lobby | bedroom lobby office
  | office lobby bedroom | laundry lobby bedroom | ensuite bedroom lobby | bedroom lobby family
  | ensuite bedroom lobby office | laundry lobby office | bedroom lobby bedroom | ensuite bedroom lobby family`)

export const UPSTAIRS_ROOMS =
  slotChoices(`ensuite bedroom | bedroom bedroom | bedroom lobby bedroom | bedroom ensuite bedroom
  | bedroom bathroom bedroom | ensuite bedroom bedroom | ensuite bedroom family | ensuite bedroom lobby bedroom
  | bedroom lobby family | ensuite bedroom office | ensuite bedroom ensuite bedroom | office lobby bedroom
  | ensuite bedroom family bedroom | bedroom lobby`)

/** Rooms along a corridor. The last takes the corridor's width too. */
export const CORRIDOR_ROOMS =
  slotChoices(`bathroom bedroom | bedroom bathroom bedroom | bathroom bedroom ensuite bedroom
  | bedroom bathroom bedroom bedroom | bedroom bathroom bedroom ensuite bedroom | office bathroom bedroom
  | bedroom bathroom ensuite bedroom | bedroom bathroom office bedroom | bathroom bedroom bedroom ensuite bedroom
  | bedroom bathroom buddha_room bedroom | bedroom bedroom bathroom bedroom ensuite bedroom
  | office bathroom bedroom ensuite bedroom | bathroom bedroom bedroom
  | bedroom bathroom buddha_room bedroom ensuite bedroom | bedroom bathroom office bedroom ensuite bedroom
  | office bathroom bedroom bedroom ensuite bedroom | bedroom laundry bathroom bedroom ensuite bedroom
  | bedroom bedroom bathroom ensuite bedroom | bedroom bathroom bedroom bathroom bedroom
  | bedroom ensuite bathroom bedroom bedroom | bedroom laundry bathroom bedroom
  | bedroom bathroom bedroom bedroom ensuite bedroom | bedroom bathroom office ensuite bedroom
  | bedroom bathroom bedroom buddha_room ensuite bedroom | bedroom bathroom bedroom bedroom bathroom bedroom`)
