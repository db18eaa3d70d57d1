export const keysSvg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 240 300">
<defs>
<linearGradient id="keys-shade" x2="1" y2="0.8">
<stop offset="0" stop-color="#fff" stop-opacity="0.2"/>
<stop offset="0.4" stop-color="#fff" stop-opacity="0"/>
<stop offset="0.41" stop-color="#241004" stop-opacity="0"/>
<stop offset="1" stop-color="#241004" stop-opacity="0.3"/>
</linearGradient>
<linearGradient id="keys-chrome" x2="1" y2="1">
<stop offset="0" stop-color="#F1EEE8"/>
<stop offset="0.5" stop-color="#BFBBB3"/>
<stop offset="1" stop-color="#858079"/>
</linearGradient>
<linearGradient id="keys-walnut">
<stop offset="0" stop-color="#8A5735"/>
<stop offset="1" stop-color="#56331F"/>
</linearGradient>
</defs>
<g fill="none" stroke-linecap="round" stroke-linejoin="round">
<rect x="22" y="76" width="196" height="148" rx="3" fill="currentColor"/>
<rect x="22" y="76" width="196" height="148" rx="3" fill="url(#keys-shade)" stroke="#8F8375" stroke-opacity="0.8" stroke-width="0.8"/>
<rect x="24" y="77" width="192" height="5" fill="#fff" opacity="0.16"/>
<rect x="24" y="153" width="192" height="9" fill="#000" opacity="0.22"/>
<path d="M24 153H216" stroke="#fff" stroke-width="0.8" opacity="0.3"/>
<path d="M91 89v40M157 89v40" stroke="#000" stroke-width="0.8" opacity="0.3"/>
<path d="M92 89v40M158 89v40" stroke="#fff" stroke-width="0.7" opacity="0.25"/>
<path d="M39.7 99.5h.1M39.7 121.5h.1M58.7 99.5h.1M58.7 121.5h.1M77.7 99.5h.1M77.7 121.5h.1M143.7 99.5h.1M143.7 121.5h.1" stroke="#000" stroke-width="14" opacity="0.25"/>
<path d="M39 98h.1M39 120h.1M58 98h.1M58 120h.1M77 98h.1M77 120h.1M143 98h.1M143 120h.1" stroke="#6A6058" stroke-width="13.6"/>
<path d="M39 98h.1M39 120h.1M58 98h.1M58 120h.1M77 98h.1M77 120h.1M143 98h.1M143 120h.1" stroke="#1E1A18" stroke-width="12.6"/>
<path d="M39 98h.1M39 120h.1M58 98h.1M58 120h.1M77 98h.1M77 120h.1M143 98h.1M143 120h.1" stroke="#C9C5BD" stroke-width="7"/>
<path d="M35.9 95.4 34.4 94.1M41 116.5 42 114.8M58.7 94.1 59 92.1M54 120 52 120M80.8 96.6 82.6 95.9M80.5 122 82.2 123M141 94.5 140 92.8M145.8 117.2 147.2 115.8" stroke="#fff" stroke-width="1.1"/>
<path d="M101 122h.1M96.8 115.3h.1M96.2 107.3h.1M99.2 100h.1M105.3 94.9h.1M113 93h.1M120.7 94.9h.1M126.8 100h.1M129.8 107.3h.1M129.2 115.3h.1M125 122h.1" stroke="#EFE5CD" stroke-width="1.4"/>
<circle cx="114" cy="112" r="13.5" fill="#000" opacity="0.25"/>
<circle cx="113" cy="110" r="13" fill="#1E1A18" stroke="#6A6058" stroke-width="0.6"/>
<circle cx="113" cy="110" r="8" fill="url(#keys-chrome)"/>
<path d="M118.8 103.1 120.7 100.8" stroke="#fff" stroke-width="1.5"/>
<path d="M168 92v35M180 92v35M192 92v35M204 92v35" stroke="#8F8375" stroke-width="3.6" opacity="0.5"/>
<path d="M168 92v35M180 92v35M192 92v35M204 92v35" stroke="#14110F" stroke-width="2.4"/>
<path d="M164 116h8v5h-8zM176 98h8v5h-8zM188 105h8v5h-8zM200 112h8v5h-8z" fill="#EFE5CD" stroke="#57504A" stroke-width="0.6"/>
<rect x="32" y="136" width="176" height="11" rx="2" fill="#1E1A18" stroke="#6A6058" stroke-width="0.5"/>
<path d="M50.4 139h10v5h-10zM64.8 139h10v5h-10zM79.2 139h10v5h-10zM108 139h10v5h-10zM122.4 139h10v5h-10zM151.2 139h10v5h-10zM165.6 139h10v5h-10zM180 139h10v5h-10zM194.4 139h10v5h-10z" fill="#8F8676"/>
<path d="M36 139h10v5h-10zM93.6 139h10v5h-10zM136.8 139h10v5h-10z" fill="#F0A441"/>
<rect x="52.5" y="161" width="162" height="60" rx="1" fill="#14110F"/>
<rect x="54" y="163" width="159" height="57" rx="1.5" fill="#F5EFE1"/>
<path d="M64.6 163v57m10.6 0v-57m10.6 0v57m10.6 0v-57m10.6 0v57m10.6 0v-57m10.6 0v57m10.6 0v-57m10.6 0v57m10.6 0v-57m10.6 0v57m10.6 0v-57m10.6 0v57m10.6 0v-57" stroke="#57504A" stroke-width="0.7"/>
<path d="M54 163h159v4H54zM54 217h159v3H54z" fill="#000" opacity="0.18"/>
<path d="M60.8 163h6.2v34h-6.2zM72.8 163h6.2v34h-6.2zM92.4 163h6.2v34h-6.2zM103.9 163h6.2v34h-6.2zM115.4 163h6.2v34h-6.2zM135 163h6.2v34h-6.2zM147 163h6.2v34h-6.2zM166.6 163h6.2v34h-6.2zM178.1 163h6.2v34h-6.2zM189.6 163h6.2v34h-6.2z" fill="#1E1A18"/>
<path d="M63.2 166v27M75.2 166v27M94.8 166v27M106.3 166v27M117.8 166v27M137.4 166v27M149.4 166v27M169 166v27M180.5 166v27M192 166v27" stroke="#514A45" stroke-width="1.4"/>
<path d="M34 175v30M45 175v30" stroke="#14110F" stroke-width="8"/>
<path d="M34 176v28M45 176v28" stroke="#CFC5AE" stroke-width="4.6"/>
<path d="M32.5 190h3M43.5 197h3" stroke="#57504A" stroke-width="1.8"/>
<g fill="url(#keys-walnut)" stroke="#96683F" stroke-width="0.7">
<rect x="16" y="73" width="10" height="154" rx="3"/>
<rect x="214" y="73" width="10" height="154" rx="3"/>
</g>
<path d="M19 78q2 40 0 74t1 70M217 78q2 30 1 70t0 74" stroke="#E0A868" stroke-width="0.6" opacity="0.35"/>
</g>
</svg>`;
