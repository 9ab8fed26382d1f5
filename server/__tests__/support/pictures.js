import sharp from 'sharp';

export const blankPicture = (width = 8, height = 8) =>
  sharp({ create: { width, height, channels: 3, background: 'white' } });

export const PICTURE = await blankPicture().png().toBuffer();
