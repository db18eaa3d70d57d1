export const mandolinSvg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 240 300">
<defs>
<radialGradient id="mandolin-burst" cx="0.46" cy="0.57" r="0.64">
<stop offset="0" stop-color="#FFE9BE" stop-opacity="0.22"/>
<stop offset="0.6" stop-color="#FFE9BE" stop-opacity="0"/>
<stop offset="0.61" stop-color="#241004" stop-opacity="0"/>
<stop offset="1" stop-color="#241004" stop-opacity="0.44"/>
</radialGradient>
<linearGradient id="mandolin-sheen" x2="1" y2="0.25" y1="0.1">
<stop offset="0" stop-color="#fff" stop-opacity="0"/>
<stop offset="0.3" stop-color="#fff" stop-opacity="0.15"/>
<stop offset="0.34" stop-color="#fff" stop-opacity="0"/>
</linearGradient>
<radialGradient id="mandolin-tortoise" cy="0.7">
<stop offset="0" stop-color="#74341A"/>
<stop offset="1" stop-color="#32170E"/>
</radialGradient>
<linearGradient id="mandolin-chrome" x2="1" y2="1">
<stop offset="0" stop-color="#F1EEE8"/>
<stop offset="0.5" stop-color="#BFBBB3"/>
<stop offset="1" stop-color="#858079"/>
</linearGradient>
</defs>
<g fill="none" stroke-linecap="round" stroke-linejoin="round">
<g transform="translate(168.7 82.9) rotate(32) scale(0.429)">
<path d="M20 205C30 234 58 246 94 226 84 256 92 282 106 314 118 340 128 370 128 402 128 424 130 440 142 456 120 458 108 468 94 484 70 512 36 525 0 525-72 525-128 472-128 400-128 350-104 320-108 282-110 258-123 238-121 210-119 178-97 162-73 164-49 166-36 184-38 204-39 214-43 222-48 228-32 230-22 220-20 205Z" fill="currentColor" stroke="#8F8375" stroke-opacity="0.8" stroke-width="6"/>
<path d="M20 205C30 234 58 246 94 226 84 256 92 282 106 314 118 340 128 370 128 402 128 424 130 440 142 456 120 458 108 468 94 484 70 512 36 525 0 525-72 525-128 472-128 400-128 350-104 320-108 282-110 258-123 238-121 210-119 178-97 162-73 164-49 166-36 184-38 204-39 214-43 222-48 228-32 230-22 220-20 205Z" fill="url(#mandolin-burst)" stroke="#E8DAB8" stroke-width="3"/>
<path d="M20 205C30 234 58 246 94 226 84 256 92 282 106 314 118 340 128 370 128 402 128 424 130 440 142 456 120 458 108 468 94 484 70 512 36 525 0 525-72 525-128 472-128 400-128 350-104 320-108 282-110 258-123 238-121 210-119 178-97 162-73 164-49 166-36 184-38 204-39 214-43 222-48 228-32 230-22 220-20 205Z" fill="url(#mandolin-sheen)"/>
<path d="M-46 227C-66 244-100 234-99 207-98 184-68 180-62 198-59 208-66 214-73 211" stroke="#2A180A" stroke-width="8" opacity="0.6"/>
<path d="M-46 227C-66 244-100 234-99 207-98 184-68 180-62 198-59 208-66 214-73 211" stroke="#E8DAB8" stroke-width="2.6"/>
<circle cx="-76" cy="205" r="6" fill="#E8DAB8"/>
<g fill="#120B07" stroke="#C9A26A" stroke-opacity="0.35" stroke-width="1">
<path d="M-52 336C-56 322-70 328-70 350-70 374-64 392-70 412-73 424-84 428-88 418-81 424-77 416-78 402-80 380-81 360-75 340-70 322-54 320-52 336Z"/>
<circle cx="-55" cy="337" r="5.5"/>
<circle cx="-87" cy="415" r="6.5"/>
<g transform="scale(-1 1)">
<path d="M-52 336C-56 322-70 328-70 350-70 374-64 392-70 412-73 424-84 428-88 418-81 424-77 416-78 402-80 380-81 360-75 340-70 322-54 320-52 336Z"/>
<circle cx="-55" cy="337" r="5.5"/>
<circle cx="-87" cy="415" r="6.5"/>
</g>
</g>
<path d="M20 250Q34 250 44 260C46 290 48 320 46 346Q34 354 23 348Z" fill="url(#mandolin-tortoise)" stroke="#E8DAB8" stroke-width="1.6"/>
<path d="M-46-40H46M-46-64H46M-46-88H46M-46-112H46" stroke="#A39E96" stroke-width="4.5"/>
<path d="M-50-42v4M50-42v4M-50-66v4M50-66v4M-50-90v4M50-90v4M-50-114v4M50-114v4" stroke="#8F8375" stroke-width="15"/>
<path d="M-50-42v4M50-42v4M-50-66v4M50-66v4M-50-90v4M50-90v4M-50-114v4M50-114v4" stroke="#EFE5CD" stroke-width="12.5"/>
<path d="M-15 2C-16-12-24-20-34-24-30-60-30-100-35-128-50-136-46-162-26-162-18-162-14-156-12-152-4-170 16-178 30-168 24-164 22-152 30-150 44-152 46-132 35-128 30-100 30-60 34-24 24-20 16-12 15 2Z" fill="#2A1C15" stroke="#E8DAB8" stroke-width="2.2"/>
<path d="M0-146 6-132 0-118-6-132Z" fill="#EFE5CD"/>
<path d="M-15 0H15L22 298Q10 304 4 288-4 274-21 274Z" fill="#38251C" stroke="#E8DAB8" stroke-width="1.6"/>
<path d="M-15 21H15M-16 41H16M-16 60H16M-17 78H17M-17 94H17M-17 110H17M-18 125H18M-18 139H18M-18 152H18M-19 165H19M-19 177H19M-19 188H19M-19 199H19M-20 209H20M-20 218H20M-20 227H20M-20 235H20M-20 243H20M-20 251H20M-21 258H21M-21 264H21" stroke="#B9B0A2" stroke-width="1.5"/>
<path d="M0 51h.1M0 86h.1M0 118h.1M0 159h.1M0 213h.1M-7 182h.1M7 182h.1" stroke="#EFE5CD" stroke-width="5"/>
<path d="M-14 0H14" stroke="#F7F0DE" stroke-width="4.5"/>
<rect x="-52" y="372" width="104" height="11" rx="4" fill="#3A2418" stroke="#96683F" stroke-width="1.5"/>
<path d="M-30 377h.1M30 377h.1" stroke="#C9C5BD" stroke-width="9"/>
<path d="M-19-40h.1M-19-64h.1M-19-88h.1M-19-112h.1M19-112h.1M19-88h.1M19-64h.1M19-40h.1" stroke="#9A958D" stroke-width="10"/>
<path d="M-19-40h.1M-19-64h.1M-19-88h.1M-19-112h.1M19-112h.1M19-88h.1M19-64h.1M19-40h.1" stroke="#F1EEE8" stroke-width="6"/>
<path d="M-16 456-20 377-12 0-19-40M-12.8 456-16 377-9.6 0-19-64M-6.4 456-8 377-4.8 0-19-88M-3.2 456-4 377-2.4 0-19-112M3.2 456 4 377 2.4 0 19-112M6.4 456 8 377 4.8 0 19-88M12.8 456 16 377 9.6 0 19-64M16 456 20 377 12 0 19-40" stroke="#EBD5A6" stroke-width="0.9" opacity="0.75"/>
<path d="M-21 454Q0 442 21 454C24 476 12 484 14 498Q16 512 26 523 0 529-26 523-16 512-14 498C-12 484-24 476-21 454Z" fill="url(#mandolin-chrome)" stroke="#77726B" stroke-width="1.6"/>
</g>
</g>
</svg>`;
