export { FeedbackLink } from './components/FeedbackLink';
export { useOutbox } from './outbox';
export { FeedbackScreen } from './screens/FeedbackScreen';
export { sendQueued } from './sending';
