import type { LibraryIdea, PictureView } from '@saoek/domain'
import type { Scene } from '../kit/scene'
import type { SceneData } from '../tracer/sceneData'
import { houseCutaway, roomCutaway } from './views/cutaway'
import { roomScene } from './views/inside'
import { buildingScene, gardenScene } from './views/outside'

/** Covers get the most, since they are seen first and most often. */
const EFFORT: Record<PictureView, Pick<SceneData, 'width' | 'samples' | 'bounces'>> = {
  street: { width: 1200, samples: 6, bounces: 3 },
  eye_level: { width: 1200, samples: 6, bounces: 5 },
  dusk: { width: 960, samples: 4, bounces: 2 },
  cutaway: { width: 1080, samples: 5, bounces: 3 },
}

function sceneFor(idea: LibraryIdea, view: PictureView): Scene {
  if (idea.model.scope === 'room') return view === 'cutaway' ? roomCutaway(idea) : roomScene(idea)
  if (view === 'cutaway') return houseCutaway(idea)
  return (idea.category === 'garden' ? gardenScene : buildingScene)(idea, view === 'dusk')
}

/** One picture of an idea, ready for the tracer. A `scale` below 1 gives a draft. */
export function describeShot(idea: LibraryIdea, view: PictureView, scale = 1): SceneData {
  // Storeys side by side need more pixels, and their empty backdrop is cheap.
  const widening = view === 'cutaway' && idea.model.storeys.length > 1 ? 4 / 3 : 1
  const width = 4 * Math.round((EFFORT[view].width * widening * scale) / 4)
  return { ...sceneFor(idea, view).describe(), ...EFFORT[view], width, height: (width * 3) / 4 }
}
