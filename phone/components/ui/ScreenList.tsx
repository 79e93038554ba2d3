export { FlashList as ScreenList } from '@shopify/flash-list';
