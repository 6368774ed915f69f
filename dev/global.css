/* No base layer: React Native for Web has its own reset, and Tailwind's slows every restyle. */
@tailwind components;
@tailwind utilities;

/*
 * On a phone, a covered screen keeps its layout. In a browser React Navigation collapses it, and
 * FlashList would then mount every row.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  content-visibility: hidden;
}
