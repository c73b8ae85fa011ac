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

/** Closes every screen above the tabs. */
export function openDashboard(): void {
  if (router.canDismiss()) {
    router.dismissTo('/');
  } else {
    router.navigate('/');
  }
}

/** Returns false for anything that could leave the app, such as a URL from a deep link. */
export function isInAppPath(path: string): boolean {
  return /^(\/[\w-]+)+$/.test(path);
}

export function openAllergenStep(allergenId: string): void {
  router.navigate({ pathname: '/allergens/[allergenId]', params: { allergenId } });
}

/** A locked item opens the Paywall, which continues to `path` after a purchase. */
export function openContent(path: string, isLocked: boolean): void {
  router.navigate(isLocked ? { pathname: '/paywall', params: { next: path } } : path);
}

export function openAlreadyTried(): void {
  router.navigate('/already-tried');
}

export function openQuestionForm(): void {
  router.navigate('/questions/new');
}

export function openUrgentNotice(): void {
  router.navigate('/urgent-notice');
}
