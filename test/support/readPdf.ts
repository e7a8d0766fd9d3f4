import { execFileSync } from 'node:child_process';

/** Runs outside Jest, which cannot load PDF.js. */
const READER = `
  import { buffer } from 'node:stream/consumers';
  import { extractImages, extractText, getDocumentProxy } from 'unpdf';
  const pdf = await getDocumentProxy(new Uint8Array(await buffer(process.stdin)), { verbosity: 0 });
  const { text } = await extractText(pdf);
  const images = await Promise.all(text.map((_, page) => extractImages(pdf, page + 1)));
  const files = Object.values((await pdf.getAttachments()) ?? {});
  console.log(JSON.stringify({
    pages: text,
    images: images.flat().map(({ width, height }) => [width, height]),
    files: files.map(({ filename, content }) => [filename, Buffer.from(content).toString('base64')]),
  }));
`;

/** What a viewer finds in a PDF: its text on one line, the sizes of its images, and its attachments. */
export function readPdf(input: Buffer) {
  const { pages, images, files } = JSON.parse(
    execFileSync(process.execPath, ['--input-type=module', '-e', READER], {
      cwd: __dirname,
      encoding: 'utf8',
      input,
    }),
  );
  return {
    pages: pages.length,
    text: pages.join(' ').replace(/\s+/g, ' '),
    images,
    files: files.map(([name, content]) => [
      name,
      Buffer.from(content, 'base64'),
    ]),
  };
}
