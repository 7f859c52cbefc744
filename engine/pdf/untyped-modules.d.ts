declare module "pdfjs-dist/legacy/build/pdf.worker.mjs";
declare module "core-js/actual/*";
