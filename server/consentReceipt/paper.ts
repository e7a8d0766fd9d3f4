import { buffer } from 'node:stream/consumers';
import { setImmediate } from 'node:timers/promises';

const fontFile = (name: string) =>
  require.resolve(`dejavu-fonts-ttf/ttf/DejaVuSans${name}.ttf`);

/** Sizes and the space before a text, in points. */
const STYLES = {
  title: { font: 'Condensed-Bold', size: 22, before: 0, ink: 'black' },
  heading: { font: 'Condensed-Bold', size: 12, before: 18, ink: 'black' },
  label: { font: 'Condensed', size: 8.5, before: 8, ink: 'dimgray' },
  body: { font: 'Condensed', size: 10.5, before: 1, ink: 'black' },
  strong: { font: 'Condensed-Bold', size: 10.5, before: 3, ink: 'black' },
  alert: { font: 'Condensed-Bold', size: 10.5, before: 3, ink: 'darkred' },
  code: { font: 'Mono', size: 9.5, before: 2, ink: 'black' },
} as const;
type Style = keyof typeof STYLES;

/** The room that a text needs below it, so that it never ends a page without what it names. */
const ROOM_NEEDED: { [S in Style]?: number } = { heading: 80, label: 42 };
const MARGIN = 56;
const IMAGE_BOX: [number, number] = [260, 90];

export type Block = [Style, string] | ['image', Buffer];

export interface Paper {
  title: string;
  language: string;
  madeAt: Date;
  blocks: Block[];
  attachments: { name: string; type: string; content: Buffer }[];
  footer(page: number, pages: number): string;
}

/** The font draws a box for a control character, and pdfkit's time on one word grows with its square. */
function printable(text: string): string {
  return text
    .normalize()
    .replace(/\r\n?/g, '\n')
    .replace(/[^\P{Cc}\n]/gu, ' ')
    .replace(/[^ \n]{200}/gu, '$&\u200b');
}

function draw(pdf: PDFKit.PDFDocument, [style, content]: Block): void {
  const room = style === 'image' ? IMAGE_BOX[1] : (ROOM_NEEDED[style] ?? 0);
  if (pdf.y + room > pdf.page.maxY()) {
    pdf.addPage();
  }
  if (style === 'image') {
    pdf.image(content, { fit: IMAGE_BOX });
    return;
  }
  const { font, size, before, ink } = STYLES[style];
  pdf.y += before;
  pdf.font(fontFile(font), size).fillColor(ink);
  pdf.text(printable(content), { lineGap: 2 });
  if (style === 'heading') {
    pdf.rect(MARGIN, pdf.y + 1, pdf.page.width - 2 * MARGIN, 0.5).fill('gray');
    pdf.y += 2;
  }
}

function drawFooters(pdf: PDFKit.PDFDocument, footer: Paper['footer']): void {
  const { font, size, ink } = STYLES.label;
  const { count } = pdf.bufferedPageRange();
  for (let page = 0; page < count; page++) {
    const { height } = pdf.switchToPage(page);
    pdf.font(fontFile(font), size).fillColor(ink);
    pdf.text(footer(page + 1, count), MARGIN, height - MARGIN * 0.7, {
      lineBreak: false,
    });
  }
}

/** Sets the blocks one below the other, on as many A4 pages as they need. */
export async function toPdf(paper: Paper): Promise<Buffer> {
  // Loaded on first use, since it would double the time that every command takes to start.
  const PdfDocument: typeof import('pdfkit') = require('pdfkit');
  const pdf = new PdfDocument({
    size: 'A4',
    margin: MARGIN,
    pdfVersion: '1.7',
    bufferPages: true,
    displayTitle: true,
    font: fontFile(STYLES.body.font),
    lang: paper.language,
    info: { Title: paper.title, Creator: 'Lintel', CreationDate: paper.madeAt },
  });
  for (const block of paper.blocks) {
    draw(pdf, block);
    // A receipt can run to hundreds of pages, and other requests must not wait for it.
    await setImmediate();
  }
  drawFooters(pdf, paper.footer);
  for (const { content, ...label } of paper.attachments) {
    pdf.file(content, label);
  }
  pdf.end();
  return buffer(pdf);
}
