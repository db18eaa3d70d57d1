import { useFeedback, type Feedback } from '@/store/FeedbackContext';

export const useToast = (): Feedback['showToast'] => useFeedback().showToast;
