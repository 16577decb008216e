import type { Area } from '../lib/backend'
import { IDEA_PICTURES } from '../lib/ideaPdf'
import { disownAbandonedUploads } from '../models/attachments'
import { budgetRoutes } from '../routes/budget'
import { chatRoutes } from '../routes/chat'
import { chatEvents } from '../routes/chatSocket'
import { designRequestRoutes } from '../routes/designRequests'
import { ideaRoutes } from '../routes/ideas'
import { jobRoutes } from '../routes/jobs'
import { loanRoutes } from '../routes/loans'
import { privacyRoutes } from '../routes/privacy'
import { promotionRoutes } from '../routes/promotions'
import { rewardRoutes } from '../routes/rewards'
import { savedIdeaRoutes } from '../routes/savedIdeas'
import { syncLibrary } from '../services/ideaLibrary'
import { requeueAbandonedWork } from '../services/threads'

export const homeownerArea: Area = {
  routes: [
    ideaRoutes,
    savedIdeaRoutes,
    budgetRoutes,
    chatRoutes,
    designRequestRoutes,
    jobRoutes,
    loanRoutes,
    rewardRoutes,
    promotionRoutes,
    privacyRoutes,
  ],
  pictureFolders: { ideas: IDEA_PICTURES },
  prepare: ({ db }) => syncLibrary(db),
  onSocket: chatEvents,
  timed: [
    {
      name: 'requeueing work',
      everySeconds: 60,
      run: ({ db }) => db.transaction(requeueAbandonedWork),
    },
    {
      name: 'giving up abandoned uploads',
      everySeconds: 3600,
      run: ({ db }) => disownAbandonedUploads(db),
    },
  ],
}
