export const banjoSvg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 240 300">
<defs>
<radialGradient id="banjo-burst" cx="0.46" cy="0.57" r="0.64">
<stop offset="0" stop-color="#FFE9BE" stop-opacity="0.22"/>
<stop offset="0.6" stop-color="#FFE9BE" stop-opacity="0"/>
<stop offset="0.61" stop-color="#241004" stop-opacity="0"/>
<stop offset="1" stop-color="#241004" stop-opacity="0.44"/>
</radialGradient>
<linearGradient id="banjo-chrome" x2="1" y2="1">
<stop offset="0" stop-color="#F1EEE8"/>
<stop offset="0.5" stop-color="#BFBBB3"/>
<stop offset="1" stop-color="#858079"/>
</linearGradient>
<linearGradient id="banjo-head" x2="1" y2="1">
<stop offset="0" stop-color="#FAF5E8"/>
<stop offset="1" stop-color="#D9CEB8"/>
</linearGradient>
<linearGradient id="banjo-walnut">
<stop offset="0" stop-color="#8A5735"/>
<stop offset="1" stop-color="#56331F"/>
</linearGradient>
</defs>
<g fill="none" stroke-linecap="round" stroke-linejoin="round">
<g transform="translate(179.2 63.6) rotate(32) scale(0.305)">
<circle cx="0" cy="622" r="190" fill="currentColor" stroke="#8F8375" stroke-opacity="0.8" stroke-width="7.5"/>
<circle cx="0" cy="622" r="190" fill="url(#banjo-burst)" stroke="#E8DAB8" stroke-width="3.6"/>
<circle cx="2" cy="626" r="166" fill="#000" opacity="0.22"/>
<circle cx="0" cy="622" r="162" fill="url(#banjo-chrome)" stroke="#77726B" stroke-width="2"/>
<path d="M56 487 63 470M89 506 100 491M116 533 131 522M135 566 152 559M145 603 164 600M145 641 164 644M135 678 152 685M116 711 131 722M89 738 100 753M56 757 63 774M19 767 22 786M-19 767-22 786M-56 757-63 774M-89 738-100 753M-116 711-131 722M-135 678-152 685M-145 641-164 644M-145 603-164 600M-135 566-152 559M-116 533-131 522M-89 506-100 491M-56 487-63 470" stroke="#57504A" stroke-width="9"/>
<path d="M56 487 63 470M89 506 100 491M116 533 131 522M135 566 152 559M145 603 164 600M145 641 164 644M135 678 152 685M116 711 131 722M89 738 100 753M56 757 63 774M19 767 22 786M-19 767-22 786M-56 757-63 774M-89 738-100 753M-116 711-131 722M-135 678-152 685M-145 641-164 644M-145 603-164 600M-135 566-152 559M-116 533-131 522M-89 506-100 491M-56 487-63 470" stroke="#F1EEE8" stroke-width="4.6"/>
<circle cx="0" cy="622" r="146" fill="url(#banjo-chrome)" stroke="#57504A" stroke-width="2.4"/>
<circle cx="0" cy="622" r="136" fill="url(#banjo-head)" stroke="#77726B" stroke-width="2.4"/>
<circle cx="0" cy="622" r="124" stroke="#8F8375" stroke-width="1.8" opacity="0.35"/>
<path d="M-165.9 616.2A166 166 0 0 0 -67.5 773.6Q-50 756 -64.9 730A126 126 0 0 1 -125.5 633Q-138 612 -165.9 616.2Z" fill="url(#banjo-chrome)" stroke="#57504A" stroke-width="2.4"/>
<path d="M-56-48H56M-58-124H58M-20 160H-48" stroke="#A39E96" stroke-width="7"/>
<path d="M-63-54v12M-66-130v12M63-54v12M66-130v12M-54 154v12" stroke="#8F8375" stroke-width="21"/>
<path d="M-63-54v12M-66-130v12M63-54v12M66-130v12M-54 154v12" stroke="#EFE5CD" stroke-width="17"/>
<path d="M-18 2C-18-16-40-22-42-46-43-64-29-70-29-86-29-102-46-108-45-130-44-148-28-150-22-158-14-158-8-164 0-172 8-164 14-158 22-158 28-150 44-148 45-130 46-108 29-102 29-86 29-70 43-64 42-46 40-22 18-16 18 2Z" fill="url(#banjo-walnut)" stroke="#96683F" stroke-width="2"/>
<path d="M-18 0H18L26 480H-29L-27 166Q-27 150-20 142Z" fill="#38251C" stroke="#96683F" stroke-width="2"/>
<path d="M-19 37H19M-19 72H19M-20 105H20M-20 136H20M-22 166H22M-23 193H23M-23 220H23M-24 244H24M-24 268H24M-24 290H24M-25 310H25M-25 330H25M-25 349H25M-26 366H26M-26 383H26M-26 398H26M-26 413H26M-27 427H27M-27 440H27M-27 452H27M-27 464H27M-27 475H27" stroke="#B9B0A2" stroke-width="1.9"/>
<path d="M0 89h.1M0 151h.1M0 207h.1M0 279h.1M0 374h.1M0 406h.1M-10 320h.1M10 320h.1" stroke="#EFE5CD" stroke-width="8"/>
<path d="M0-112 8-90 0-68-8-90Z" fill="#EFE5CD"/>
<path d="M-17 0H17" stroke="#F7F0DE" stroke-width="6"/>
<path d="M-22-48h.1M-24-124h.1M24-124h.1M22-48h.1" stroke="#9A958D" stroke-width="14"/>
<path d="M-22-48h.1M-24-124h.1M24-124h.1M22-48h.1M-21 162h.1" stroke="#F1EEE8" stroke-width="8"/>
<path d="M-40 668H44" stroke="#000" stroke-width="9" opacity="0.16"/>
<rect x="-43" y="656" width="86" height="10" rx="3" fill="#C99856" stroke="#56331F" stroke-width="2"/>
<path d="M-22 708Q0 698 22 708L16 790H-16Z" fill="url(#banjo-chrome)" stroke="#57504A" stroke-width="2.4"/>
<path d="M0 728V772" stroke="#77726B" stroke-width="4"/>
<path d="M-12 480-13 0-22-48M-1 480-4 0-24-124M9 480 4 0 24-124M19 480 13 0 22-48M-22 480-21 162" stroke="#EBD5A6" stroke-width="1.1" opacity="0.75"/>
<path d="M-16 712-23 660-22 480M-8 712-12 660V480M0 712-1 480M8 712 11 660 9 480M16 712 22 660 19 480" stroke="#77726B" stroke-width="1.4"/>
</g>
</g>
</svg>`;
