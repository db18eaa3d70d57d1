export const electricGuitarSingleCutSvg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 240 300">
<defs>
<radialGradient id="electric-guitar-single-cut-burst" cx="0.46" cy="0.57" r="0.64">
<stop offset="0" stop-color="#FFE9BE" stop-opacity="0.22"/>
<stop offset="0.6" stop-color="#FFE9BE" stop-opacity="0"/>
<stop offset="0.61" stop-color="#241004" stop-opacity="0"/>
<stop offset="1" stop-color="#241004" stop-opacity="0.44"/>
</radialGradient>
<linearGradient id="electric-guitar-single-cut-chrome" x2="1" y2="1">
<stop offset="0" stop-color="#F1EEE8"/>
<stop offset="0.5" stop-color="#BFBBB3"/>
<stop offset="1" stop-color="#858079"/>
</linearGradient>
<linearGradient id="electric-guitar-single-cut-sheen" x2="1" y2="0.25" y1="0.1">
<stop offset="0" stop-color="#fff" stop-opacity="0"/>
<stop offset="0.3" stop-color="#fff" stop-opacity="0.15"/>
<stop offset="0.34" stop-color="#fff" stop-opacity="0"/>
</linearGradient>
</defs>
<g fill="none" stroke-linecap="round" stroke-linejoin="round">
<g transform="translate(182.6 62.3) rotate(33) scale(0.304)">
<path d="M-27 379C-78 379-122 404-122 452-122 490-96 508-96 542-96 590-166 618-166 700-166 782-92 826 0 826S166 782 166 700C166 618 96 590 96 542 96 508 122 492 122 453 122 432 115 414 104 403 97 396 88 398 86 407 82 428 71 440 54 440 38 440 28 431 28 414Z" fill="currentColor" stroke="#8F8375" stroke-opacity="0.8" stroke-width="7.5"/>
<path d="M-27 379C-78 379-122 404-122 452-122 490-96 508-96 542-96 590-166 618-166 700-166 782-92 826 0 826S166 782 166 700C166 618 96 590 96 542 96 508 122 492 122 453 122 432 115 414 104 403 97 396 88 398 86 407 82 428 71 440 54 440 38 440 28 431 28 414Z" fill="url(#electric-guitar-single-cut-burst)" stroke="#E8DAB8" stroke-width="3.6"/>
<path d="M-27 379C-78 379-122 404-122 452-122 490-96 508-96 542-96 590-166 618-166 700-166 782-92 826 0 826S166 782 166 700C166 618 96 590 96 542 96 508 122 492 122 453 122 432 115 414 104 403 97 396 88 398 86 407 82 428 71 440 54 440 38 440 28 431 28 414Z" fill="url(#electric-guitar-single-cut-sheen)"/>
<path d="M32 462H56C70 500 68 540 92 588Q98 602 86 606L48 616V506H32Z" fill="#E8DAB8" stroke="#3A2A1C" stroke-opacity="0.45" stroke-width="2"/>
<g fill="#E8DAB8" stroke="#3A2A1C" stroke-opacity="0.5" stroke-width="2">
<rect x="-45" y="461" width="90" height="46" rx="5"/>
<rect x="-45" y="568" width="90" height="46" rx="5"/>
<circle cx="-72" cy="446" r="17"/>
</g>
<g fill="url(#electric-guitar-single-cut-chrome)" stroke="#57504A" stroke-width="1.6">
<rect x="-35" y="467" width="70" height="34" rx="5"/>
<rect x="-35" y="574" width="70" height="34" rx="5"/>
<rect x="-43" y="623" width="86" height="13" rx="6.5"/>
<rect x="-50" y="661" width="100" height="17" rx="8.5"/>
<circle cx="-72" cy="446" r="7"/>
</g>
<path d="M-25 476h.1M-15 476h.1M-5 476h.1M5 476h.1M15 476h.1M25 476h.1M-25 599h.1M-15 599h.1M-5 599h.1M5 599h.1M15 599h.1M25 599h.1M-25 629h.1M-15 629h.1M-5 629h.1M5 629h.1M15 629h.1M25 629h.1M-41 669.5h.1M41 669.5h.1" stroke="#66605A" stroke-width="5.5"/>
<path d="M78 661h.1M126 687h.1M66 725h.1M112 749h.1" stroke="#2A180A" stroke-width="31" opacity="0.55"/>
<path d="M76 660h.1M124 686h.1M64 724h.1M110 748h.1" stroke="#C9953F" stroke-width="27"/>
<path d="M76 660h.1M124 686h.1M64 724h.1M110 748h.1" stroke="#F1D898" stroke-width="16"/>
<path d="M-50-54H50M-50-92H50M-50-130H50" stroke="#A39E96" stroke-width="6"/>
<path d="M-47-58c-26-22-26 30 0 8zM-47-96c-26-22-26 30 0 8zM-49-134c-26-22-26 30 0 8zM47-58c26-22 26 30 0 8zM47-96c26-22 26 30 0 8zM49-134c26-22 26 30 0 8z" fill="#DDD3B0" stroke="#8F8375" stroke-width="1.6"/>
<path d="M0 2C-8 2-16 2-22 2-22-16-28-26-39-34-34-70-36-120-43-156-28-158-14-162 0-169 14-162 28-158 43-156 36-120 34-70 39-34 28-26 22-16 22 2 16 2 8 2 0 2Z" fill="#26201D" stroke="#96683F" stroke-width="3"/>
<path d="M-9-8-6-44Q0-54 6-44L9-8Z" stroke="#B9AE96" stroke-width="1.4"/>
<circle cy="-140" r="5" fill="#EFE5CD"/>
<path d="M-22 0H22L29 459H-29Z" fill="#4B2E20" stroke="#D5C39C" stroke-width="3"/>
<path d="M-16 76H16v16H-16zM-16 136H16v16H-16zM-17 189H17v14H-17zM-17 237H17v12H-17zM-18 300H18v10H-18zM-18 352H18v8H-18zM-19 382H19v8H-19zM-19 409H19v6H-19z" fill="#E9E2D2"/>
<path d="M-22 35H22M-22 69H22M-23 100H23M-23 130H23M-24 158H24M-24 184H24M-25 209H25M-25 232H25M-25 255H25M-26 276H26M-26 295H26M-26 314H26M-26 332H26M-27 348H27M-27 364H27M-27 379H27M-27 393H27M-28 406H28M-28 418H28M-28 430H28M-28 441H28M-28 452H28" stroke="#B9B0A2" stroke-width="1.9"/>
<path d="M-21 0H21" stroke="#F7F0DE" stroke-width="5"/>
<path d="M-22-54h.1M-22-92h.1M-24-130h.1M24-130h.1M22-92h.1M22-54h.1" stroke="#8A857D" stroke-width="14"/>
<path d="M-22-54h.1M-22-92h.1M-24-130h.1M24-130h.1M22-92h.1M22-54h.1" stroke="#E9E6E0" stroke-width="8"/>
<path d="M-26 664-17.5 0-22-54M-15.6 664-10.5 0-22-92M-5.2 664-3.5 0-24-130M5.2 664 3.5 0 24-130M15.6 664 10.5 0 22-92M26 664 17.5 0 22-54" stroke="#E4DDCF" stroke-width="1.1" opacity="0.75"/>
</g>
</g>
</svg>`;
