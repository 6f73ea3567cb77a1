// Renders the PNG files in assets/ from the mascot drawing.
import { chromium } from "@playwright/test";

import { drawMascot } from "@/theme/mascot";

import { getLaunchOptions } from "./browser/chromium";

const ICON_SIZE = 1024;

function scaleDrawing(drawing: string, scale: number): string {
  return `<g transform="translate(100 100) scale(${scale}) translate(-100 -98)">${drawing}</g>`;
}

const MASCOT = drawMascot("happy");
const BACKGROUND = `
<linearGradient id="background" x2="1" y2="1"><stop stop-color="#4C83FF"/><stop offset="1" stop-color="#2559E8"/></linearGradient>
<rect width="200" height="200" fill="url(#background)"/>`;
// One colour, with the windscreen, the headlights, the cap band and the mouth cut out.
const MASK = MASCOT.replace(/fill="#(FFF|FFF0B8|EAF4FF)"/g, 'fill="black"')
  .replace(/fill="#\w+"/g, 'fill="white"')
  .replace(/stroke="#\w+"/g, 'stroke="black"');
const SILHOUETTE = `<mask id="mascot">${MASK}</mask><rect width="200" height="200" mask="url(#mascot)"/>`;

// Android crops adaptive and splash icons to a circle of about 60 % of their width.
const DRAWINGS = {
  icon: BACKGROUND + scaleDrawing(MASCOT, 0.8),
  "adaptive-icon": scaleDrawing(MASCOT, 0.52),
  "monochrome-icon": scaleDrawing(SILHOUETTE, 0.52),
  "splash-icon": scaleDrawing(MASCOT, 0.8),
};

async function buildIcons(): Promise<void> {
  const browser = await chromium.launch(getLaunchOptions());
  const page = await browser.newPage({ viewport: { width: ICON_SIZE, height: ICON_SIZE } });
  for (const [name, drawing] of Object.entries(DRAWINGS)) {
    await page.setContent(
      `<body style="margin:0"><svg display="block" viewBox="0 0 200 200">${drawing}</svg></body>`,
    );
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void buildIcons();
