import { router } from 'expo-router';

export function openQuestionForm(): void {
  router.navigate('/questions/new');
}
