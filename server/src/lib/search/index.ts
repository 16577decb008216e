export { onOtherLayout } from './keyboard'
export { Lexicon, tsqueryOf, type Clause } from './lexicon'
export { respell } from './spelling'
export { foldText, isFigure, isThai, remembering, runsOf, thaiWordsOf, trigramsOf } from './text'
