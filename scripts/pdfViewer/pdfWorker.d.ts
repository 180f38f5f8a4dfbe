// Importing the worker's module makes pdf.js run it on the page's own thread.
declare module 'pdfjs-dist/legacy/build/pdf.worker.mjs';
