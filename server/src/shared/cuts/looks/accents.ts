/** These show as flecks in a patty, log or bar, and do not color it throughout. */
export const FLECK_FOOD_IDS = new Set(
  `amaranth-leaves arugula bacon blueberry bok-choy brussels-sprouts cabbage chia-seeds
  chicken-liver chives cilantro collard-greens cranberry curry-powder date dried-apricot flaxseed
  garam-masala hemp-seeds kale kimchi leek methi moringa mushroom mustard-greens napa-cabbage
  parsley pecan prune pumpkin-seeds raisins scallion shiitake swiss-chard ugu walnut
  water-spinach watercress`.split(/\s+/),
);

/** As a coat, these show only as a golden sheen. */
export const CLEAR_FOOD_IDS = new Set(
  'butter canola-oil coconut-oil ghee lemon lime olive-oil sesame-oil sunflower-oil vinegar'.split(
    ' ',
  ),
);
