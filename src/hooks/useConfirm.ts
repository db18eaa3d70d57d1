import { useFeedback, type Feedback } from '@/store/FeedbackContext';

/** The returned function resolves with the answer after its sheet has closed. */
export const useConfirm = (): Feedback['confirm'] => useFeedback().confirm;
