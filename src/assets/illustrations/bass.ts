export const bassSvg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 240 300">
<defs>
<linearGradient id="bass-shade" x2="1" y2="0.8">
<stop offset="0" stop-color="#fff" stop-opacity="0.2"/>
<stop offset="0.4" stop-color="#fff" stop-opacity="0"/>
<stop offset="0.41" stop-color="#241004" stop-opacity="0"/>
<stop offset="1" stop-color="#241004" stop-opacity="0.3"/>
</linearGradient>
<linearGradient id="bass-bevel" x2="1" y2="0.6">
<stop offset="0" stop-color="#fff" stop-opacity="0.36"/>
<stop offset="0.5" stop-color="#fff" stop-opacity="0"/>
<stop offset="0.51" stop-color="#000" stop-opacity="0"/>
<stop offset="1" stop-color="#000" stop-opacity="0.3"/>
</linearGradient>
<linearGradient id="bass-chrome" x2="1" y2="1">
<stop offset="0" stop-color="#F1EEE8"/>
<stop offset="0.5" stop-color="#BFBBB3"/>
<stop offset="1" stop-color="#858079"/>
</linearGradient>
<linearGradient id="bass-maple">
<stop offset="0" stop-color="#EBC98E"/>
<stop offset="1" stop-color="#C99856"/>
</linearGradient>
<clipPath id="bass-body">
<path d="M-30 522C-42 542-68 544-82 524-95 508-93 480-90 458-87 436-106 429-120 443-142 467-151 505-146 542-141 584-117 612-117 654-117 706-172 752-172 830-172 910-104 948-8 948 88 948 172 930 172 848 172 782 119 742 119 694 119 656 144 632 147 588 148 562 142 538 129 524 117 513 102 519 103 534 105 564 94 588 66 588 46 590 34 582 30 566Z"/>
</clipPath>
<radialGradient id="bass-tortoise" r="0.6">
<stop offset="0" stop-color="#984622"/>
<stop offset="1" stop-color="#4A1D10"/>
</radialGradient>
</defs>
<g fill="none" stroke-linecap="round" stroke-linejoin="round">
<g transform="translate(182.6 68.2) rotate(35) scale(0.26)">
<path d="M-30 522C-42 542-68 544-82 524-95 508-93 480-90 458-87 436-106 429-120 443-142 467-151 505-146 542-141 584-117 612-117 654-117 706-172 752-172 830-172 910-104 948-8 948 88 948 172 930 172 848 172 782 119 742 119 694 119 656 144 632 147 588 148 562 142 538 129 524 117 513 102 519 103 534 105 564 94 588 66 588 46 590 34 582 30 566Z" fill="currentColor"/>
<g clip-path="url(#bass-body)">
<path d="M-30 522C-42 542-68 544-82 524-95 508-93 480-90 458-87 436-106 429-120 443-142 467-151 505-146 542-141 584-117 612-117 654-117 706-172 752-172 830-172 910-104 948-8 948 88 948 172 930 172 848 172 782 119 742 119 694 119 656 144 632 147 588 148 562 142 538 129 524 117 513 102 519 103 534 105 564 94 588 66 588 46 590 34 582 30 566Z" fill="url(#bass-shade)" stroke="url(#bass-bevel)" stroke-width="19"/>
<path d="M-158 716C-136 816-92 900-14 946H-180Z" fill="#fff" opacity="0.1"/>
</g>
<path d="M-30 522C-42 542-68 544-82 524-95 508-93 480-90 458-87 436-106 429-120 443-142 467-151 505-146 542-141 584-117 612-117 654-117 706-172 752-172 830-172 910-104 948-8 948 88 948 172 930 172 848 172 782 119 742 119 694 119 656 144 632 147 588 148 562 142 538 129 524 117 513 102 519 103 534 105 564 94 588 66 588 46 590 34 582 30 566Z" stroke="#8F8375" stroke-opacity="0.8" stroke-width="3.1"/>
<path d="M-30 572C-50 566-66 574-66 596-66 630-58 650-60 690-62 730-58 772-14 774H30C70 774 84 812 100 850 112 880 152 874 151 842 149 790 102 752 102 694 102 650 130 626 132 588 133 576 131 564 128 556 126 550 120 551 119 557 114 588 96 605 66 605 50 605 38 601 30 594Z" fill="url(#bass-tortoise)" stroke="#EFE5CD" stroke-width="2.6"/>
<g fill="#171413" stroke="#8F8375" stroke-width="1.6">
<rect x="-44" y="690" width="58" height="29" rx="5"/>
<rect x="-14" y="719" width="58" height="29" rx="5"/>
</g>
<path d="M-31 704h.1M-21 704h.1M-13 704h.1M-4 704h.1M4 734h.1M13 734h.1M22 734h.1M32 734h.1" stroke="#C9C5BD" stroke-width="5.5"/>
<path d="M98 781h.1M118 817h.1" stroke="#1E1A18" stroke-width="27"/>
<path d="M96 780h.1M116 816h.1" stroke="#A39E96" stroke-width="23"/>
<path d="M95 779h.1M115 815h.1M128 850h.1" stroke="#E9E6E0" stroke-width="15"/>
<path d="M128 850h.1" stroke="#1E1A18" stroke-width="8"/>
<rect x="-44" y="848" width="88" height="56" rx="5" fill="url(#bass-chrome)" stroke="#57504A" stroke-width="1.8"/>
<path d="M-33 868h8M-14 866h8M6 864h8M25 862h8" stroke="#57504A" stroke-width="9"/>
<path d="M-29 868v27M-10 868v27M10 868v27M29 868v27M-41 896H41" stroke="#6A655F" stroke-width="3.5"/>
<path d="M-37-52l-12-3c-6 18-25 12-21-3-14-4-10-22 4-19 3-15 22-13 18 7l12 3zM-27-99l-12-3c-6 18-25 12-21-3-14-4-10-22 4-19 3-15 22-13 18 7l12 3zM-17-146l-12-3c-6 18-25 12-21-3-14-4-10-22 4-19 3-15 22-13 18 7l12 3zM-7-193l-12-3c-6 18-25 12-21-3-14-4-10-22 4-19 3-15 22-13 18 7l12 3z" fill="#BDB8B0" stroke="#77726B" stroke-width="1.8"/>
<path d="M-21 2C-21-14-28-20-38-26Q-44-30-42-40L-5-208C2-236 54-226 47-192 39-150 59-112 57-82 55-52 21-48 21 2Z" fill="url(#bass-maple)" stroke="#9C7240" stroke-width="2.2"/>
<path d="M-21 0H21L32 602Q0 610-32 602Z" fill="#4B2E20" stroke="#B98A50" stroke-width="2.4"/>
<path d="M-21 48H21M-22 94H22M-23 137H23M-24 178H24M-24 217H24M-25 253H25M-26 287H26M-26 320H26M-27 350H27M-27 379H27M-28 406H28M-28 432H28M-29 456H29M-29 479H29M-30 501H30M-30 521H30M-30 540H30M-31 559H31M-31 576H31M-31 592H31" stroke="#A39888" stroke-width="2.2"/>
<path d="M0 116h.1M0 197h.1M0 270h.1M0 335h.1M0 490h.1M0 531h.1M0 567h.1M-10 419h.1M10 419h.1" stroke="#EFE5CD" stroke-width="8"/>
<path d="M-20 0H20" stroke="#F7F0DE" stroke-width="6"/>
<path d="M-15-50h.1M-5-97h.1M5-144h.1M15-191h.1" stroke="#7D705C" stroke-width="22"/>
<path d="M-15-50h.1M-5-97h.1M5-144h.1M15-191h.1" stroke="#E9E6E0" stroke-width="15"/>
<path d="M-29 868-15 0-15-50M-9.7 868-5 0-5-97M9.7 868 5 0 5-144M29 868 15 0 15-191" stroke="#E4DDCF" stroke-width="1.9" opacity="0.8"/>
</g>
</g>
</svg>`;
