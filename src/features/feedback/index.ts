export { FeedbackLink } from './components/FeedbackLink';
export { sendQueued, useOutbox } from './outbox';
export { FeedbackScreen } from './screens/FeedbackScreen';
