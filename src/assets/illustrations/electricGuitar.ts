export const electricGuitarSvg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 240 300">
<defs>
<linearGradient id="electric-guitar-shade" x2="1" y2="0.8">
<stop offset="0" stop-color="#fff" stop-opacity="0.2"/>
<stop offset="0.4" stop-color="#fff" stop-opacity="0"/>
<stop offset="0.41" stop-color="#241004" stop-opacity="0"/>
<stop offset="1" stop-color="#241004" stop-opacity="0.3"/>
</linearGradient>
<linearGradient id="electric-guitar-bevel" x2="1" y2="0.6">
<stop offset="0" stop-color="#fff" stop-opacity="0.36"/>
<stop offset="0.5" stop-color="#fff" stop-opacity="0"/>
<stop offset="0.51" stop-color="#000" stop-opacity="0"/>
<stop offset="1" stop-color="#000" stop-opacity="0.3"/>
</linearGradient>
<linearGradient id="electric-guitar-chrome" x2="1" y2="1">
<stop offset="0" stop-color="#F1EEE8"/>
<stop offset="0.5" stop-color="#BFBBB3"/>
<stop offset="1" stop-color="#858079"/>
</linearGradient>
<linearGradient id="electric-guitar-maple">
<stop offset="0" stop-color="#EBC98E"/>
<stop offset="1" stop-color="#C99856"/>
</linearGradient>
<clipPath id="electric-guitar-body">
<path d="M-27 406C-33 424-57 428-73 413-88 399-88 375-86 354-84 335-100 329-113 341-134 361-143 396-139 430-135 470-112 500-112 540-112 590-163 634-163 704-163 776-96 803 0 803S163 780 163 710C163 648 114 608 114 562 114 526 140 502 142 460 143 436 136 411 124 399 113 388 99 393 100 407 102 434 90 458 62 458 44 458 30 452 27 438Z"/>
</clipPath>
</defs>
<g fill="none" stroke-linecap="round" stroke-linejoin="round">
<g transform="translate(181.6 64.6) rotate(33) scale(0.305)">
<path d="M-27 406C-33 424-57 428-73 413-88 399-88 375-86 354-84 335-100 329-113 341-134 361-143 396-139 430-135 470-112 500-112 540-112 590-163 634-163 704-163 776-96 803 0 803S163 780 163 710C163 648 114 608 114 562 114 526 140 502 142 460 143 436 136 411 124 399 113 388 99 393 100 407 102 434 90 458 62 458 44 458 30 452 27 438Z" fill="currentColor"/>
<g clip-path="url(#electric-guitar-body)">
<path d="M-27 406C-33 424-57 428-73 413-88 399-88 375-86 354-84 335-100 329-113 341-134 361-143 396-139 430-135 470-112 500-112 540-112 590-163 634-163 704-163 776-96 803 0 803S163 780 163 710C163 648 114 608 114 562 114 526 140 502 142 460 143 436 136 411 124 399 113 388 99 393 100 407 102 434 90 458 62 458 44 458 30 452 27 438Z" fill="url(#electric-guitar-shade)" stroke="url(#electric-guitar-bevel)" stroke-width="17"/>
<path d="M-150 590C-128 680-84 760-10 806H-170Z" fill="#fff" opacity="0.08"/>
</g>
<path d="M-27 406C-33 424-57 428-73 413-88 399-88 375-86 354-84 335-100 329-113 341-134 361-143 396-139 430-135 470-112 500-112 540-112 590-163 634-163 704-163 776-96 803 0 803S163 780 163 710C163 648 114 608 114 562 114 526 140 502 142 460 143 436 136 411 124 399 113 388 99 393 100 407 102 434 90 458 62 458 44 458 30 452 27 438Z" stroke="#8F8375" stroke-opacity="0.8" stroke-width="2.6"/>
<path d="M-28 452C-46 446-60 454-60 474-60 500-55 520-57 548-59 580-78 602-78 628-78 646-66 655-46 655H44C74 655 88 676 106 692 122 706 143 694 137 672 128 638 97 610 97 562 97 520 124 496 126 458 127 446 125 434 122 426 120 421 115 422 114 427 109 458 92 475 62 475 48 475 36 472 28 466Z" fill="#F3ECDA" stroke="#3A2A1C" stroke-opacity="0.45" stroke-width="2.2"/>
<path d="M-27 497H27M-27 552H27M-27 602 27 612" stroke="#7D705C" stroke-width="22"/>
<path d="M-27 497H27M-27 552H27M-27 602 27 612" stroke="#E2D3AF" stroke-width="18"/>
<path d="M-25 497h.1M-15 497h.1M-5 497h.1M5 497h.1M15 497h.1M25 497h.1M-25 552h.1M-15 552h.1M-5 552h.1M5 552h.1M15 552h.1M25 552h.1M-25 603h.1M-15 604h.1M-5 606h.1M5 608h.1M15 610h.1M25 611h.1" stroke="#57504A" stroke-width="5.5"/>
<path d="M65 617h.1M91 646h.1M117 676h.1" stroke="#8C7E68" stroke-width="27"/>
<path d="M64 616h.1M90 645h.1M116 675h.1" stroke="#DDCDA8" stroke-width="24"/>
<path d="M64 616h.1M90 645h.1M116 675h.1" stroke="#FAF4E4" stroke-width="15"/>
<path d="M84 586 104 614" stroke="#57504A" stroke-width="3"/>
<path d="M90 594h.1" stroke="#CDBB93" stroke-width="9"/>
<g transform="translate(96 736) rotate(-48) scale(0.9)">
<path d="M0-38C13-38 19-4 19 12 19 28 9 38 0 38S-19 28-19 12C-19-4-13-38 0-38Z" fill="url(#electric-guitar-chrome)" stroke="#77726B" stroke-width="1.5"/>
<ellipse cy="5" rx="10" ry="22" fill="#6A655F"/>
<circle cy="14" r="6" fill="#1E1A18"/>
</g>
<rect x="-41" y="632" width="82" height="42" rx="4" fill="url(#electric-guitar-chrome)" stroke="#57504A" stroke-width="1.6"/>
<path d="M-27 650v14M-16 648v14M-5 646v14M5 649v14M16 647v14M27 645v14" stroke="#6A655F" stroke-width="7"/>
<path d="M-34-47l-12-3M-26-71l-12-3M-20-95l-12-3M-12-119l-12-3M-6-143l-12-3M2-167l-12-3" stroke="#9A958D" stroke-width="6"/>
<path d="M-52-49l2-6M-46-73l2-6M-38-97l2-6M-32-121l2-6M-24-145l2-6M-18-169l2-6" stroke="#B3AEA6" stroke-width="14"/>
<path d="M-22 2C-22-14-26-21-34-27Q-39-31-36-40L3-175C10-198 50-188 44-160 37-126 55-98 53-72 51-46 22-44 22 2Z" fill="url(#electric-guitar-maple)" stroke="#9C7240" stroke-width="2"/>
<path d="M-22 0H22L29 470Q0 478-29 470Z" fill="#E2BA7A" stroke="#9C7240" stroke-width="2"/>
<path d="M-22 36H22M-22 71H22M-23 103H23M-23 134H23M-24 163H24M-24 190H24M-25 216H25M-25 240H25M-25 263H25M-26 284H26M-26 305H26M-26 324H26M-26 342H26M-27 359H27M-27 376H27M-27 391H27M-27 405H27M-28 419H28M-28 432H28M-28 444H28M-28 455H28M-28 466H28" stroke="#8A6C48" stroke-width="2"/>
<path d="M0 87h.1M0 148h.1M0 203h.1M0 251h.1M0 367h.1M0 398h.1M0 425h.1M0 450h.1M-10 314h.1M10 314h.1" stroke="#2A201A" stroke-width="7.5"/>
<path d="M-21 0H21" stroke="#F7F0DE" stroke-width="5"/>
<path d="M-17.5-42h.1M-10.5-66h.1M-3.5-90h.1M3.5-114h.1M10.5-138h.1M17.5-162h.1" stroke="#7D705C" stroke-width="14"/>
<path d="M-17.5-42h.1M-10.5-66h.1M-3.5-90h.1M3.5-114h.1M10.5-138h.1M17.5-162h.1" stroke="#E9E6E0" stroke-width="9"/>
<path d="M-27 660-17.5 0-17.5-42M-16.2 660-10.5 0-10.5-66M-5.4 660-3.5 0-3.5-90M5.4 660 3.5 0 3.5-114M16.2 660 10.5 0 10.5-138M27 660 17.5 0 17.5-162" stroke="#7A7268" stroke-width="1" opacity="0.7"/>
</g>
</g>
</svg>`;
