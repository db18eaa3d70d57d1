export const pianoSvg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 240 300">
<defs>
<linearGradient id="piano-cylinder">
<stop offset="0" stop-color="#fff" stop-opacity="0"/>
<stop offset="0.22" stop-color="#fff" stop-opacity="0.34"/>
<stop offset="0.46" stop-color="#fff" stop-opacity="0"/>
<stop offset="0.47" stop-color="#140A04" stop-opacity="0"/>
<stop offset="0.88" stop-color="#140A04" stop-opacity="0.4"/>
<stop offset="1" stop-color="#140A04" stop-opacity="0.24"/>
</linearGradient>
<linearGradient id="piano-brass" x2="1" y2="1">
<stop offset="0" stop-color="#F0D79B"/>
<stop offset="1" stop-color="#B0853F"/>
</linearGradient>
<linearGradient id="piano-shade" x2="1" y2="0.8">
<stop offset="0" stop-color="#fff" stop-opacity="0.2"/>
<stop offset="0.4" stop-color="#fff" stop-opacity="0"/>
<stop offset="0.41" stop-color="#241004" stop-opacity="0"/>
<stop offset="1" stop-color="#241004" stop-opacity="0.3"/>
</linearGradient>
<linearGradient id="piano-head" x2="1" y2="1">
<stop offset="0" stop-color="#FAF5E8"/>
<stop offset="1" stop-color="#D9CEB8"/>
</linearGradient>
</defs>
<g fill="none" stroke-linecap="round" stroke-linejoin="round">
<g transform="translate(18.1 141.6) scale(1.056)">
<path d="M19 90h.1M106 127h.1M174 62h.1" stroke="#B98F45" stroke-width="8"/>
<g fill="currentColor" stroke="#8F8375" stroke-opacity="0.8" stroke-width="0.8">
<path d="M61 43h4v48h-4zM73 47h4v48h-4z"/>
<path d="M56 86l26 11v9l-26-11z"/>
</g>
<path d="M62 94l-8 3M69 97l-8 3M76 100l-8 3" stroke="#DDBE7C" stroke-width="2.8"/>
<path d="M10 29h18v12l-3 3-2.5 42h-7l-2.5-42-3-3zM97 66h18v12l-3 3-2.5 42h-7l-2.5-42-3-3zM165 1h18v12l-3 3-2.5 42h-7l-2.5-42-3-3z" fill="currentColor"/>
<g fill="url(#piano-cylinder)" stroke="#8F8375" stroke-opacity="0.8" stroke-width="0.8">
<path d="M10 29h18v12l-3 3-2.5 42h-7l-2.5-42-3-3z"/>
<path d="M97 66h18v12l-3 3-2.5 42h-7l-2.5-42-3-3z"/>
<path d="M165 1h18v12l-3 3-2.5 42h-7l-2.5-42-3-3z"/>
</g>
<path d="M36-12 98-105 112-110C146-121 120-86 158-95C199-105 169-56 128-42Z" fill="currentColor" stroke="#8F8375" stroke-opacity="0.8" stroke-width="0.8" transform="translate(-2 -2.4)"/>
<path d="M36-12 98-105 112-110C146-121 120-86 158-95C199-105 169-56 128-42Z" fill="currentColor"/>
<path d="M36-12 98-105 112-110C146-121 120-86 158-95C199-105 169-56 128-42Z" fill="url(#piano-cylinder)" stroke="#8F8375" stroke-opacity="0.8" stroke-width="0.8"/>
<path d="M44-17 100-103 113-107C145-118 120-85 155-93C193-103 165-57 128-45Z" fill="url(#piano-brass)" opacity="0.16"/>
<path d="M21-7 120 36 149 27C184 16 144 1 180-14C220-31 169-56 128-42Z" fill="currentColor"/>
<path d="M21-7 120 36 149 27C184 16 144 1 180-14C220-31 169-56 128-42Z" fill="url(#piano-shade)" stroke="#8F8375" stroke-opacity="0.8" stroke-width="0.8"/>
<path d="M42-11 133 29 149 24C181 14 144 0 177-14C214-29 167-52 129-39Z" fill="url(#piano-brass)" stroke="#2A180A" stroke-opacity="0.6" stroke-width="1"/>
<path d="M51.8-9.9 144.5-40.4M57.1-7.6 156.6-40.4M62.4-5.3 164.2-38.8M67.6-3 169.5-36.5M72.9-0.7 174-33.9M78.2 1.7 177-30.8M83.5 4 177.7-27M88.8 6.3 175.4-22.2M94 8.6 165.5-14.9M99.3 10.9 152.5-6.6M104.6 13.3 147.9-1M109.9 15.6 146.4 3.6M115.2 17.9 146.3 7.7M120.4 20.2 147.8 11.2M125.7 22.5 148.5 15M131 24.9 146.2 19.9" stroke="#56331F" stroke-width="0.6" opacity="0.7"/>
<path d="M70.6 0.1 165.3-37.1M95.7 11.1 170.8-20.7M116.8 20.4 153 6.5" stroke="#F0D79B" stroke-width="2.2"/>
<path d="M21.3-7 120.3 36.5 120.3 58.5 97.5 66 97.5 76-1.5 32.5-1.5 18.5 13.7 10.5Z" fill="currentColor"/>
<path d="M21.3-7 120.3 36.5 120.3 58.5 97.5 66 97.5 76-1.5 32.5-1.5 18.5 13.7 10.5Z" fill="url(#piano-shade)" stroke="#8F8375" stroke-opacity="0.8" stroke-width="0.8"/>
<path d="M2.5 23.7 95.6 64.6 95.6 67.6 2.5 26.7Z" fill="#CFC5AE"/>
<path d="M2.5 23.7 95.6 64.6 117.6 57.3 24.6 16.5Z" fill="#F5EFE1"/>
<path d="M6.8 25.6l22-7.2m4.23 1.86l-22 7.2m4.23 1.86l22-7.2m4.23 1.86l-22 7.2m4.23 1.86l22-7.2m4.23 1.86l-22 7.2m4.23 1.86l22-7.2m4.23 1.86l-22 7.2m4.23 1.86l22-7.2m4.23 1.86l-22 7.2m4.23 1.86l22-7.2m4.23 1.86l-22 7.2m4.23 1.86l22-7.2m4.23 1.86l-22 7.2m4.23 1.86l22-7.2m4.23 1.86l-22 7.2m4.23 1.86l22-7.2m4.23 1.86l-22 7.2m4.23 1.86l22-7.2m4.23 1.86l-22 7.2m4.23 1.86l22-7.2" stroke="#57504A" stroke-width="0.5"/>
<path d="M15.9 21.6l12.6-4.1M20.1 23.4l12.6-4.1M28.6 27.1l12.6-4.1M32.8 29l12.6-4.1M37 30.9l12.6-4.1M45.5 34.6l12.6-4.1M49.7 36.4l12.6-4.1M58.2 40.1l12.6-4.1M62.4 42l12.6-4.1M66.7 43.9l12.6-4.1M75.1 47.6l12.6-4.1M79.3 49.4l12.6-4.1M87.8 53.2l12.6-4.1M92 55l12.6-4.1M96.3 56.9l12.6-4.1" stroke="#1E1A18" stroke-width="2.1" stroke-linecap="butt"/>
<path d="M24.6 15.5 117.6 56.3" stroke="#B3372F" stroke-width="1"/>
<path d="M120 36 149 27C184 16 144 1 180-14C190-19 194-24 194-28v32C194 8 190 13 180 18C144 33 184 48 149 59L97 76 97.5 62 109.6 56Q118.8 52 120 36Z" fill="currentColor"/>
<path d="M120 36 149 27C184 16 144 1 180-14C190-19 194-24 194-28v32C194 8 190 13 180 18C144 33 184 48 149 59L97 76 97.5 62 109.6 56Q118.8 52 120 36Z" fill="url(#piano-cylinder)" stroke="#8F8375" stroke-opacity="0.8" stroke-width="0.8"/>
<path d="M154.4 14.1L118-96" stroke="#8F8375" stroke-width="3.8"/>
<path d="M154.4 14.1L118-96" stroke="currentColor" stroke-width="2.4"/>
<path d="M52.4 2 101.3 23.5 106.6-0.3 57.8-21.7Z" fill="currentColor"/>
<path d="M52.4 2 101.3 23.5 106.6-0.3 57.8-21.7Z" fill="url(#piano-shade)" stroke="#8F8375" stroke-opacity="0.8" stroke-width="0.8"/>
<path d="M60.9 4.3 91.3 17.7 97.4-10.3 67-23.7Z" fill="url(#piano-head)" stroke="#8F8375" stroke-width="0.5"/>
<path d="M63.7 0 74.2 4.6M64.7-5.4 75.3-0.8M65.8-10.8 76.3-6.1M66.9-16.1 77.4-11.5M79.5 6.9 90.1 11.5M80.6 1.6 91.1 6.2M81.6-3.8 92.2 0.8M82.7-9.1 93.3-4.5M76.1 11 82.2-17" stroke="#8F8375" stroke-width="0.6"/>
</g>
</g>
</svg>`;
