export { fareText } from './fareText';
export { footText, onwardText, otherWayText, type FootText } from './footText';
export { nextStepText } from './nextStepText';
export { fullText, shareText } from './plainText';
export { rideText, trainText, type SectionText } from './rideText';
export {
  dayNote,
  durationText,
  footnote,
  spokenTimes,
  summaryText,
  tightText,
  timesText,
  transfersText,
} from './summaryText';
