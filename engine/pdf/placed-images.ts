import { AnnotationMode, OPS, type PDFPageProxy, Util } from "pdfjs-dist/legacy/build/pdf.mjs";
import { type Box, placedBox } from "../geometry";

const PAINTS_AN_IMAGE = [OPS.paintImageXObject, OPS.paintInlineImageXObject, OPS.paintImageMaskXObject];

/** Where a page's embedded images lie, in points. */
export async function placedImages(page: PDFPageProxy): Promise<Box[]> {
  const { fnArray, argsArray } = await page.getOperatorList({ annotationMode: AnnotationMode.DISABLE });
  const saved: number[][] = [];
  const boxes: Box[] = [];
  let matrix = page.getViewport({ scale: 1 }).transform;
  fnArray.forEach((operator, index) => {
    const operands = argsArray[index];
    if (operator === OPS.save || operator === OPS.paintFormXObjectBegin) saved.push(matrix);
    if (operator === OPS.restore || operator === OPS.paintFormXObjectEnd) matrix = saved.pop() ?? matrix;
    if (operator === OPS.transform) matrix = Util.transform(matrix, operands);
    if (operator === OPS.paintFormXObjectBegin && operands[0]) matrix = Util.transform(matrix, operands[0]);
    if (PAINTS_AN_IMAGE.includes(operator)) boxes.push(placedBox(matrix));
  });
  return boxes;
}
