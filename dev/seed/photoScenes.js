function createScene(shapes) {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="900">
    <defs>
      <linearGradient id="wall" x2="0" y2="1"><stop stop-color="#efe6d6"/><stop offset="1" stop-color="#c9bca5"/></linearGradient>
      <linearGradient id="steel"><stop stop-color="#8d96a1"/><stop offset=".45" stop-color="#dde2e7"/><stop offset="1" stop-color="#7c8590"/></linearGradient>
      <linearGradient id="copper"><stop stop-color="#8a4b26"/><stop offset=".4" stop-color="#e2a070"/><stop offset="1" stop-color="#753d1d"/></linearGradient>
      <radialGradient id="vignette" r=".75"><stop offset=".5" stop-opacity="0"/><stop offset="1" stop-opacity=".4"/></radialGradient>
    </defs>
    <rect width="1200" height="900" fill="url(#wall)"/>
    ${shapes}
    <rect width="1200" height="900" fill="url(#vignette)"/>
  </svg>`;
}

const FLOOR = `<rect y="780" width="1200" height="120" fill="#8c7660"/>
  <path d="M0 780h1200M0 835h1200M200 780l-70 120M470 780l-25 120M730 780l25 120M1000 780l70 120" stroke="#6d5a48" stroke-width="4"/>`;

const PANEL_BUTTONS = [0, 1, 2, 3, 4, 5].map((floorNumber) => {
  const x = 520 + (floorNumber % 2) * 160;
  const y = 720 - Math.floor(floorNumber / 2) * 160;
  const ringColor = floorNumber === 3 ? '#ff7a2f' : '#59616b';
  return `<circle cx="${x}" cy="${y}" r="56" fill="#e9edf1" stroke="${ringColor}" stroke-width="10"/>
    <text x="${x}" y="${y + 20}" font-size="56" font-family="sans-serif" text-anchor="middle" fill="#2b3138">${floorNumber}</text>`;
});

/** SVG illustrations that stand in for the photos of the seed incidents. */
export const PHOTO_SCENES = {
  elevatorDoors: createScene(`${FLOOR}
    <rect x="330" y="130" width="540" height="650" fill="#4c535c"/>
    <rect x="360" y="160" width="480" height="620" fill="#15181d"/>
    <rect x="360" y="160" width="480" height="380" fill="#f4dfa3"/>
    <rect x="360" y="540" width="480" height="36" fill="#69717b"/>
    <rect x="360" y="160" width="185" height="620" fill="url(#steel)"/>
    <rect x="655" y="160" width="185" height="620" fill="url(#steel)"/>
    <rect x="530" y="56" width="140" height="54" rx="8" fill="#15181d"/>
    <path d="M558 96l18-26 18 26zM606 70l18 26 18-26z" fill="#ff5a3c"/>
    <rect x="915" y="410" width="60" height="130" rx="8" fill="url(#steel)"/>
    <circle cx="945" cy="450" r="15" fill="#ff7a2f"/><circle cx="945" cy="500" r="15" fill="#59616b"/>`),
  elevatorPanel: createScene(`
    <rect width="1200" height="900" fill="#5f6872"/>
    <rect x="390" y="50" width="420" height="800" rx="24" fill="url(#steel)"/>
    <rect x="450" y="110" width="300" height="170" rx="12" fill="#15181d"/>
    <text x="600" y="232" font-size="104" font-family="monospace" text-anchor="middle" fill="#ff5a3c">E41</text>
    ${PANEL_BUTTONS.join('')}`),
  leakingPipe: createScene(`${FLOOR}
    <path d="M470 330q150-70 290 10q50 200-10 440h-260q-70-240-20-450z" fill="#8f7d5e" opacity=".4"/>
    <rect x="430" width="80" height="780" fill="url(#copper)"/>
    <rect x="510" y="290" width="690" height="64" fill="#b9713f"/><rect x="510" y="304" width="690" height="12" fill="#e2a070"/>
    <rect x="415" y="255" width="110" height="134" rx="12" fill="url(#steel)"/>
    <rect x="590" y="274" width="70" height="96" rx="10" fill="url(#steel)"/>
    <path d="M625 390q32 56 0 62q-32-6 0-62zM625 520q32 56 0 62q-32-6 0-62zM625 670q32 56 0 62q-32-6 0-62z" fill="#5aa7d6"/>
    <ellipse cx="635" cy="832" rx="240" ry="38" fill="#8fc3e0" opacity=".75"/>`),
};
