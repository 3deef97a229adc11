export async function formFile(uri: string, name = 'file'): Promise<Blob> {
  const content = await (await fetch(uri)).blob();
  return new File([content], name, { type: content.type });
}
