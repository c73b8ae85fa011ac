import { router } from 'expo-router';

/** Goes to the previous screen, or to the Dashboard when a link opened the current one. */
export function navigateBack(): void {
  if (router.canGoBack()) {
    router.back();
  } else {
    router.replace('/');
  }
}

export function openFoodDetail(foodId: string): void {
  router.navigate({ pathname: '/foods/[foodId]', params: { foodId } });
}
