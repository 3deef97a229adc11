import { z } from 'zod';
import { attachmentSchema, chatSubjectSchema } from '@investor-network/contract/chat';
import type { FileDetails, MessageContent, Subject } from './types';

// Messages are ordinary `m.room.message` events, so other Matrix clients show them.

const SUBJECT = 'org.investornetwork.subject';
const FILE_KINDS: Record<string, 'image' | 'video' | 'file'> = {
  'm.image': 'image',
  'm.video': 'video',
  'm.audio': 'file',
  'm.file': 'file',
};

/** The sender may write anything, so a detail of the wrong shape is left out. */
const detail = <Schema extends z.ZodType>(schema: Schema) => schema.optional().catch(undefined);
const measure = detail(z.int().nonnegative());

const contentSchema = z.object({
  msgtype: z.string(),
  body: z.string(),
  filename: detail(z.string()),
  file: detail(z.looseObject({ url: attachmentSchema.shape.uri.optional() })),
  info: detail(z.object({ mimetype: detail(z.string()), size: measure, w: measure, h: measure })),
  [SUBJECT]: detail(chatSubjectSchema.extend({ title: z.string().max(200) })),
});

export type MatrixContent = z.input<typeof contentSchema>;
/** A file's key, hash and, once uploaded, address. */
export type EncryptedFile = { url?: string } & Record<string, unknown>;

export const textContent = (body: string, about?: Subject): MatrixContent => ({
  msgtype: 'm.text',
  body,
  [SUBJECT]: about,
});

/** Without the title, which the server has no use for. */
export const subjectOf = (content: MatrixContent) => chatSubjectSchema.safeParse(content[SUBJECT]).data;

export function fileContent(details: FileDetails, size: number, file: EncryptedFile): MatrixContent {
  const { name, mimeType, width, height } = details;
  const kind = /^(image|video)\//.exec(mimeType)?.[1] ?? 'file';
  return { msgtype: `m.${kind}`, body: name, file, info: { mimetype: mimeType, size, w: width, h: height } };
}

export function readContent(raw: unknown): { content: MessageContent; file?: EncryptedFile } {
  const { data } = contentSchema.safeParse(raw);
  if (!data) return { content: { type: 'unsupported' } };
  const { msgtype, body, filename, file, info } = data;
  if (!Object.hasOwn(FILE_KINDS, msgtype))
    return { content: { type: 'text', text: body, about: data[SUBJECT] } };
  if (!file) return { content: { type: 'unsupported' } };
  const details = {
    kind: FILE_KINDS[msgtype] ?? 'file',
    name: filename || body || 'file',
    mimeType: info?.mimetype ?? 'application/octet-stream',
    size: info?.size,
    width: info?.w,
    height: info?.h,
  };
  return { content: { type: 'file', file: details }, file };
}
