// SVG source rather than components, because the icon build script renders the same drawing.

export type MascotPose = "happy" | "thinking" | "celebrating" | "worried";

const LINE = `stroke="#1B2136" stroke-width="5.5" fill="none" stroke-linecap="round"`;

const BODY = `
<rect x="34" y="150" width="32" height="36" rx="11" fill="#2B3354"/>
<rect x="134" y="150" width="32" height="36" rx="11" fill="#2B3354"/>
<rect x="12" y="92" width="26" height="16" rx="8" fill="#E5A800"/>
<rect x="162" y="92" width="26" height="16" rx="8" fill="#E5A800"/>
<path d="M38 112l9-38q5-18 24-18h58q19 0 24 18l9 38z" fill="#FFC629"/>
<rect x="20" y="104" width="160" height="62" rx="27" fill="#FFC629"/>
<path d="M53 104l6-26q2-9 13-9h56q11 0 13 9l6 26q1 6-6 6H59q-7 0-6-6z" fill="#EAF4FF"/>
<circle cx="46" cy="132" r="13" fill="#FFF"/><circle cx="46" cy="132" r="7" fill="#FFF0B8"/>
<circle cx="154" cy="132" r="13" fill="#FFF"/><circle cx="154" cy="132" r="7" fill="#FFF0B8"/>
<rect x="18" y="154" width="164" height="16" rx="8" fill="#E5A800"/>`;

const CAP = `
<g transform="rotate(-6 100 50)">
<path d="M40 34q4-24 60-24t60 24q0 8-12 15H52q-12-7-12-15z" fill="#2A3F85"/>
<rect x="51" y="43" width="98" height="14" rx="3" fill="#FFF"/>
<path d="M46 57h108q-6 17-54 17T46 57z" fill="#141C3C"/>
<circle cx="100" cy="33" r="9.5" fill="#FFC629"/><circle cx="100" cy="33" r="4" fill="#2A3F85"/>
</g>`;

function drawEyes(offsetX: number, offsetY: number): string {
  return `
<g transform="translate(${offsetX} ${offsetY})">
<circle cx="80" cy="92" r="8" fill="#1B2136"/><circle cx="83" cy="89" r="2.8" fill="#FFF"/>
<circle cx="120" cy="92" r="8" fill="#1B2136"/><circle cx="123" cy="89" r="2.8" fill="#FFF"/>
</g>`;
}

const FACES: Record<MascotPose, string> = {
  happy: `${drawEyes(0, 0)}<path d="M82 130q18 17 36 0" ${LINE}/>`,
  thinking: `${drawEyes(4, -2)}<path d="M89 138l22-3" ${LINE}/>`,
  worried: `${drawEyes(0, 3)}<path d="M86 141q14-11 28 0" ${LINE}/>
<path d="M172 58q9 13 6 19a7 7 0 0 1-12 0q-3-6 6-19z" fill="#62C8F0"/>`,
  celebrating: `<path d="M71 96q9-13 18 0M111 96q9-13 18 0" ${LINE}/>
<path d="M80 124h40q-2 24-20 24t-20-24z" fill="#1B2136"/>
<path d="M89 143q11-11 22 0q-4 5-11 5t-11-5z" fill="#F2766B"/>
<path d="M18 34l4 10l10 4l-10 4l-4 10l-4-10l-10-4l10-4z" fill="#FFC629"/>
<path d="M183 44l3 8l8 3l-8 3l-3 8l-3-8l-8-3l8-3z" fill="#55D1BE"/>
<circle cx="176" cy="18" r="4" fill="#F78FCB"/><circle cx="28" cy="16" r="3.5" fill="#62C8F0"/>`,
};

/** Returns the shapes alone, in a 200 × 200 coordinate space. */
export function drawMascot(pose: MascotPose): string {
  return BODY + FACES[pose] + CAP;
}

export function buildMascotSvg(pose: MascotPose): string {
  const shadow = `<ellipse cx="100" cy="187" rx="74" ry="7" fill="#1B2136" opacity="0.12"/>`;
  return `<svg viewBox="0 0 200 200">${shadow}${drawMascot(pose)}</svg>`;
}
