export { expect } from '@playwright/test';
export { expectAccessible, expectAccessibleInBothSchemes } from './accessibility';
export { VIEWPORTS } from './browser';
export { test } from './fixtures';
export { flick, getCenter, longPress, startTouch, swipe } from './touch';
