import { IMAGE_LIMITS } from '@investor-network/contract/uploads';
import pLimit from 'p-limit';
import { invalid } from '../common/errors';
import { causeOf } from '../common/operator-error';

async function loadSharp() {
  const { default: sharp } = await import('sharp');
  sharp.cache(false);
  // Only photo formats: SVG and the rest would bring large parsers within reach of any member.
  sharp.block({ operation: ['VipsForeignLoad'] });
  sharp.unblock({
    operation: ['Jpeg', 'Png', 'Webp', 'Nsgif'].map((format) => `VipsForeignLoad${format}`),
  });
  return sharp;
}

let loading: ReturnType<typeof loadSharp> | undefined;
/** A decoded photo takes tens of megabytes. */
const oneAtATime = pLimit(1);

/** An upright JPEG within the size limit. Only pixels are kept, so location and other metadata are gone. */
export async function reencodeImage(original: Buffer | string) {
  const sharp = await (loading ??= loadSharp());
  const { longestSide, pixels } = IMAGE_LIMITS;
  try {
    const { data, info } = await oneAtATime(() =>
      sharp(original, {
        limitInputPixels: pixels,
        autoOrient: true,
        failOn: 'error',
      })
        .resize(longestSide, longestSide, { fit: 'inside', withoutEnlargement: true })
        .flatten({ background: 'white' })
        .jpeg({ quality: 82 })
        .toBuffer({ resolveWithObject: true }),
    );
    return { content: data, width: info.width, height: info.height };
  } catch (error) {
    const isTooLarge = causeOf(error).includes('pixel limit');
    throw invalid(
      isTooLarge
        ? `The image has more than ${pixels / 1e6} megapixels`
        : 'The file is not a readable JPEG, PNG, WebP or GIF image',
      'file',
    );
  }
}
