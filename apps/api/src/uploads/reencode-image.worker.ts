import { IMAGE_LIMITS } from '@investor-network/contract/uploads';
import sharp from 'sharp';
import { causeOf } from '../common/operator-error';

sharp.cache(false);
// Only photo formats: SVG and the rest would bring large parsers within reach of any member.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({ operation: ['Jpeg', 'Png', 'Webp', 'Nsgif'].map((format) => `VipsForeignLoad${format}`) });

/** An upright JPEG within the size limit. Only pixels are kept, so location and other metadata are gone. */
export default async function reencodeImage(original: Buffer | string) {
  const { longestSide, pixels } = IMAGE_LIMITS;
  try {
    const { data, info } = await sharp(original, {
      limitInputPixels: pixels,
      autoOrient: true,
      failOn: 'error',
    })
      .resize(longestSide, longestSide, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg({ quality: 82 })
      .toBuffer({ resolveWithObject: true });
    return { content: data, width: info.width, height: info.height };
  } catch (error) {
    return {
      refusal: causeOf(error).includes('pixel limit')
        ? `The image has more than ${pixels / 1e6} megapixels`
        : 'The file is not a readable JPEG, PNG, WebP or GIF image',
    };
  }
}
