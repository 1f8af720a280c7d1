/** Image asset ids of Tuki's poses. */
export const tukiImages = {
  greeting: 'tuki/greeting',
  pointing: 'tuki/pointing',
  listening: 'tuki/listening',
  cheering: 'tuki/cheering',
  puzzled: 'tuki/puzzled',
  sleeping: 'tuki/sleeping',
} as const;

export type TukiPose = keyof typeof tukiImages;

/** Image asset ids that screens use apart from the catalog. */
export const interfaceImages = {
  album: 'icons/album',
  padlock: 'icons/padlock',
  star: 'icons/gold_star',
  sparkles: 'icons/sparkles',
  trophy: 'icons/trophy',
  moon: 'icons/crescent_moon',
  cloud: 'pictures/white_cloud',
  pointingHand: 'icons/pointing_hand',
  turtle: 'icons/turtle',
  giraffe: 'icons/giraffe',
  dolphin: 'icons/dolphin',
  elephant: 'icons/elephant',
  redCounter: 'icons/red_counter',
  blueCounter: 'icons/blue_counter',
} as const;
