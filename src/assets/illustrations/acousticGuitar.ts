export const acousticGuitarSvg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 240 300">
<defs>
<radialGradient id="acoustic-guitar-burst" cx="0.46" cy="0.57" r="0.64">
<stop offset="0" stop-color="#FFE9BE" stop-opacity="0.22"/>
<stop offset="0.6" stop-color="#FFE9BE" stop-opacity="0"/>
<stop offset="0.61" stop-color="#241004" stop-opacity="0"/>
<stop offset="1" stop-color="#241004" stop-opacity="0.44"/>
</radialGradient>
<linearGradient id="acoustic-guitar-sheen" x2="1" y2="0.25" y1="0.1">
<stop offset="0" stop-color="#fff" stop-opacity="0"/>
<stop offset="0.3" stop-color="#fff" stop-opacity="0.15"/>
<stop offset="0.34" stop-color="#fff" stop-opacity="0"/>
</linearGradient>
<linearGradient id="acoustic-guitar-walnut">
<stop offset="0" stop-color="#8A5735"/>
<stop offset="1" stop-color="#56331F"/>
</linearGradient>
<clipPath id="acoustic-guitar-body">
<path d="M0 358C-36 358-72 359-96 367-132 379-147 408-147 444-147 490-123 514-123 552-123 604-195 640-195 738-195 832-112 868 0 868 112 868 195 832 195 738 195 640 123 604 123 552 123 514 147 490 147 444 147 408 132 379 96 367 72 359 36 358 0 358Z"/>
</clipPath>
<radialGradient id="acoustic-guitar-tortoise" cy="0.7">
<stop offset="0" stop-color="#74341A"/>
<stop offset="1" stop-color="#32170E"/>
</radialGradient>
</defs>
<g fill="none" stroke-linecap="round" stroke-linejoin="round">
<g transform="translate(183.8 61.2) rotate(32) scale(0.284)">
<path d="M0 358C-36 358-72 359-96 367-132 379-147 408-147 444-147 490-123 514-123 552-123 604-195 640-195 738-195 832-112 868 0 868 112 868 195 832 195 738 195 640 123 604 123 552 123 514 147 490 147 444 147 408 132 379 96 367 72 359 36 358 0 358Z" fill="currentColor" stroke="#8F8375" stroke-opacity="0.8" stroke-width="7.5"/>
<g clip-path="url(#acoustic-guitar-body)">
<path d="M-176 350V870M-158 350V870M-136 350V870M-118 350V870M-96 350V870M-80 350V870M-58 350V870M-40 350V870M-18 350V870M0 350V870M18 350V870M40 350V870M58 350V870M80 350V870M96 350V870M118 350V870M136 350V870M158 350V870M176 350V870" stroke="#2A180A" stroke-width="2" opacity="0.06"/>
<path d="M0 358C-36 358-72 359-96 367-132 379-147 408-147 444-147 490-123 514-123 552-123 604-195 640-195 738-195 832-112 868 0 868 112 868 195 832 195 738 195 640 123 604 123 552 123 514 147 490 147 444 147 408 132 379 96 367 72 359 36 358 0 358Z" stroke="#2A180A" stroke-width="12" stroke-opacity="0.55"/>
</g>
<path d="M0 358C-36 358-72 359-96 367-132 379-147 408-147 444-147 490-123 514-123 552-123 604-195 640-195 738-195 832-112 868 0 868 112 868 195 832 195 738 195 640 123 604 123 552 123 514 147 490 147 444 147 408 132 379 96 367 72 359 36 358 0 358Z" fill="url(#acoustic-guitar-burst)" stroke="#E8DAB8" stroke-width="3.6"/>
<path d="M0 358C-36 358-72 359-96 367-132 379-147 408-147 444-147 490-123 514-123 552-123 604-195 640-195 738-195 832-112 868 0 868 112 868 195 832 195 738 195 640 123 604 123 552 123 514 147 490 147 444 147 408 132 379 96 367 72 359 36 358 0 358Z" fill="url(#acoustic-guitar-sheen)"/>
<path d="M44 464C74 480 84 516 98 556 112 598 82 622 50 616 24 611 8 594 6 568A62 62 0 0 0 44 464Z" fill="url(#acoustic-guitar-tortoise)" stroke="#B98A50" stroke-opacity="0.4" stroke-width="1.5"/>
<circle cy="508" r="62" stroke="#3A2418" stroke-width="11"/>
<circle cy="508" r="62" stroke="#E8DAB8" stroke-width="7"/>
<circle cy="508" r="62" stroke="#96683F" stroke-width="2.5"/>
<circle cy="508" r="50" fill="#17100C" stroke="#C9A26A" stroke-width="2"/>
<path d="M43 490A47 47 0 0 1-24 548 62 62 0 0 0 43 490Z" fill="#56331F" opacity="0.6"/>
<path d="M-78 634H78V662C46 662 34 679 0 679S-46 662-78 662Z" fill="#3A2418" stroke="#96683F" stroke-width="2"/>
<path d="M-36 648 36 644" stroke="#F7F0DE" stroke-width="4"/>
<path d="M-28 663h.1M-17 663h.1M-6 663h.1M6 663h.1M17 663h.1M28 663h.1" stroke="#EFE5CD" stroke-width="7"/>
<path d="M-48-56H48M-50-96H50M-52-136H52" stroke="#A39E96" stroke-width="6"/>
<path d="M-52-60v8M-54-100v8M-56-140v8M56-140v8M54-100v8M52-60v8" stroke="#B8B3AB" stroke-width="16"/>
<path d="M0 2C-8 2-16 2-23 2-23-14-26-24-32-34-34-80-37-124-40-166-26-170-12-171 0-171 12-171 26-170 40-166 37-124 34-80 32-34 26-24 23-14 23 2 16 2 8 2 0 2Z" fill="url(#acoustic-guitar-walnut)" stroke="#96683F" stroke-width="2"/>
<path d="M-23 0H23L30 465Q0 450-30 465Z" fill="#38251C" stroke="#96683F" stroke-width="2"/>
<path d="M-23 36H23M-23 70H23M-24 103H24M-24 133H24M-25 162H25M-25 189H25M-26 215H26M-26 239H26M-26 261H26M-27 283H27M-27 303H27M-27 322H27M-28 341H28M-28 358H28M-28 374H28M-28 389H28M-29 403H29M-29 417H29M-29 430H29M-29 442H29" stroke="#B9B0A2" stroke-width="1.9"/>
<path d="M0 86h.1M0 147h.1M0 202h.1M0 250h.1M0 366h.1M0 396h.1M-10 313h.1M10 313h.1" stroke="#EFE5CD" stroke-width="7"/>
<path d="M-22 0H22" stroke="#F7F0DE" stroke-width="6"/>
<path d="M-20-56h.1M-22-96h.1M-24-136h.1M24-136h.1M22-96h.1M20-56h.1" stroke="#9A958D" stroke-width="14"/>
<path d="M-20-56h.1M-22-96h.1M-24-136h.1M24-136h.1M22-96h.1M20-56h.1" stroke="#F1EEE8" stroke-width="8"/>
<path d="M-28 662-18 0-20-56M-16.8 662-10.8 0-22-96M-5.6 662-3.6 0-24-136M5.6 662 3.6 0 24-136M16.8 662 10.8 0 22-96M28 662 18 0 20-56" stroke="#EBD5A6" stroke-width="1.1" opacity="0.75"/>
</g>
</g>
</svg>`;
