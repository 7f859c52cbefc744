import type { PDFPageProxy } from "pdfjs-dist/legacy/build/pdf.mjs";
import type { Size } from "../../src/domain/documents/prepared";
import type { PdfDocument } from "../../src/ports/document-engine";
import { createPaper, type Surface, scaleForArea, takeFile } from "../canvas";
import { CLOSE_UP_SIDE, CodeSearch } from "../codes/code-search";
import { longerSide } from "../geometry";
import type { Platform } from "../platform";
import { loadPdf } from "./load-pdf";
import { placedImages } from "./placed-images";
import { textRuns } from "./text-runs";

const MAX_PAGES = 2000;
/** An A4 page at three pixels to the point. */
const PAGE_PIXELS = 4_500_000;
const CLOSE_LOOK_PIXELS = 12_000_000;
const MAX_IMAGES_LOOKED_AT = 12;
const SMALLEST_CODE_POINTS = 20;

function sizeOf(page: PDFPageProxy): Size {
  const { width, height } = page.getViewport({ scale: 1 });
  return { width, height };
}

function paint(page: PDFPageProxy, surface: Surface): Promise<void> {
  // pdf.js sizes its scratch canvases and patterns from the viewport, so the scale has to be there.
  const { a: scale, e: offsetX, f: offsetY } = surface.getTransform();
  surface.resetTransform();
  return page.render({
    canvas: null,
    canvasContext: surface as unknown as CanvasRenderingContext2D,
    viewport: page.getViewport({ scale, offsetX, offsetY }),
  }).promise;
}

async function render(platform: Platform, page: PDFPageProxy): Promise<Uint8Array> {
  const size = sizeOf(page);
  const scale = scaleForArea(size, PAGE_PIXELS);
  const paper = createPaper(platform, size.width * scale, size.height * scale);
  paper.scale(scale, scale);
  await paint(page, paper);
  return takeFile(paper, "image/jpeg");
}

async function findCodes(platform: Platform, page: PDFPageProxy) {
  const whole = { x: 0, y: 0, ...sizeOf(page) };
  const search = new CodeSearch(platform, (surface) => paint(page, surface));
  await search.look(whole, scaleForArea(whole, PAGE_PIXELS));
  // A dense code, or one crowded by print, is often missed on its page and read when its image stands alone.
  const images = (await placedImages(page)).filter(
    (box) => Math.min(box.width, box.height) >= SMALLEST_CODE_POINTS,
  );
  for (const image of images.filter((box) => !search.isSettled(box)).slice(0, MAX_IMAGES_LOOKED_AT)) {
    const scale = Math.max(CLOSE_UP_SIDE / longerSide(image), scaleForArea(whole, CLOSE_LOOK_PIXELS));
    await search.look(image, Math.min(scale, scaleForArea(image, CLOSE_LOOK_PIXELS)));
  }
  return search.finish();
}

export async function openPdf(
  platform: Platform,
  bytes: Uint8Array,
  password?: string,
): Promise<PdfDocument | "locked"> {
  const loading = loadPdf(platform, bytes, password);
  try {
    const pdf = await loading.promise;
    if (pdf.numPages > MAX_PAGES) throw new Error(`It has more than ${MAX_PAGES} pages`);
    const onPage = async <T>(index: number, work: (page: PDFPageProxy) => Promise<T> | T) => {
      const page = await pdf.getPage(index + 1);
      try {
        return await work(page);
      } finally {
        // Frees the page's decoded images, so that memory stays flat through a long document.
        page.cleanup();
      }
    };
    const pages: Size[] = [];
    while (pages.length < pdf.numPages) pages.push(await onPage(pages.length, sizeOf));
    return {
      pages,
      text: (index) => onPage(index, textRuns),
      codes: (index) => onPage(index, (page) => findCodes(platform, page)),
      render: (index) => onPage(index, (page) => render(platform, page)),
      close: () => loading.destroy(),
    };
  } catch (error) {
    await loading.destroy();
    if (error instanceof Error && error.name === "PasswordException") return "locked";
    if (error instanceof Error && error.name === "InvalidPDFException")
      throw new Error("It is damaged or incomplete");
    throw error;
  }
}
