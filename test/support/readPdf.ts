import { execFileSync } from 'node:child_process';

/** Runs outside Jest, which cannot load PDF.js. */
const READER = `
  import { buffer } from 'node:stream/consumers';
  import { extractText, getDocumentProxy } from 'unpdf';
  const pdf = await getDocumentProxy(new Uint8Array(await buffer(process.stdin)), { verbosity: 0 });
  const { text } = await extractText(pdf);
  const files = Object.values((await pdf.getAttachments()) ?? {});
  console.log(JSON.stringify({
    pages: text,
    files: files.map(({ filename, content }) => [filename, Buffer.from(content).toString('base64')]),
  }));
`;

/** What a viewer finds in a PDF: its text on one line, and its attachments. */
export function readPdf(input: Buffer) {
  const { pages, files } = JSON.parse(
    execFileSync(process.execPath, ['--input-type=module', '-e', READER], {
      cwd: __dirname,
      encoding: 'utf8',
      input,
    }),
  );
  return {
    pages: pages.length,
    text: pages.join(' ').replace(/\s+/g, ' '),
    hasImage: input.includes('/Subtype /Image'),
    files: files.map(([name, content]) => [
      name,
      Buffer.from(content, 'base64'),
    ]),
  };
}
