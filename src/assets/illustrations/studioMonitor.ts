export const studioMonitorSvg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 240 300">
<defs>
<linearGradient id="studio-monitor-shade" x2="1" y2="0.8">
<stop offset="0" stop-color="#fff" stop-opacity="0.2"/>
<stop offset="0.4" stop-color="#fff" stop-opacity="0"/>
<stop offset="0.41" stop-color="#241004" stop-opacity="0"/>
<stop offset="1" stop-color="#241004" stop-opacity="0.3"/>
</linearGradient>
<linearGradient id="studio-monitor-bevel" x2="1" y2="0.6">
<stop offset="0" stop-color="#fff" stop-opacity="0.36"/>
<stop offset="0.5" stop-color="#fff" stop-opacity="0"/>
<stop offset="0.51" stop-color="#000" stop-opacity="0"/>
<stop offset="1" stop-color="#000" stop-opacity="0.3"/>
</linearGradient>
<radialGradient id="studio-monitor-ball" cx="0.36" cy="0.32" r="0.72">
<stop offset="0" stop-color="#FAF8F3"/>
<stop offset="0.5" stop-color="#BFBBB3"/>
<stop offset="1" stop-color="#716C66"/>
</radialGradient>
<linearGradient id="studio-monitor-cone" x2="1" y2="1">
<stop offset="0" stop-color="#A89C86"/>
<stop offset="0.7" stop-color="#FAF5E8"/>
</linearGradient>
<linearGradient id="studio-monitor-head" x2="1" y2="1">
<stop offset="0" stop-color="#FAF5E8"/>
<stop offset="1" stop-color="#D9CEB8"/>
</linearGradient>
<radialGradient id="studio-monitor-glow">
<stop offset="0" stop-color="#F0A441" stop-opacity="0.8"/>
<stop offset="1" stop-color="#F0A441" stop-opacity="0"/>
</radialGradient>
</defs>
<g fill="none" stroke-linecap="round" stroke-linejoin="round">
<path d="M54 270h26l-2 6H56zM160 270h26l-2 6H162z" fill="#57504A"/>
<rect x="42" y="26" width="156" height="244" rx="13" fill="currentColor"/>
<rect x="42" y="26" width="156" height="244" rx="13" fill="url(#studio-monitor-shade)" stroke="#8F8375" stroke-opacity="0.8" stroke-width="0.8"/>
<rect x="43.6" y="27.6" width="152.8" height="240.8" rx="11.5" stroke="url(#studio-monitor-bevel)" stroke-width="2.4"/>
<circle cx="121" cy="82" r="34" fill="#000" opacity="0.25"/>
<circle cx="120" cy="80" r="33" fill="#25201E" stroke="#6A6058" stroke-width="0.8"/>
<circle cx="120" cy="80" r="25" fill="#14110F"/>
<circle cx="120" cy="80" r="27" stroke="url(#studio-monitor-bevel)" stroke-width="2.4"/>
<circle cx="120" cy="80" r="15" fill="#403935"/>
<circle cx="120" cy="80" r="11.5" fill="url(#studio-monitor-ball)" stroke="#57504A" stroke-width="0.6"/>
<circle cx="121" cy="184" r="63" fill="#000" opacity="0.25"/>
<circle cx="120" cy="182" r="62" fill="#25201E" stroke="#6A6058" stroke-width="0.8"/>
<circle cx="120" cy="182" r="54" fill="#14110F"/>
<circle cx="120" cy="182" r="49" stroke="#403935" stroke-width="7"/>
<circle cx="120" cy="182" r="49.5" stroke="url(#studio-monitor-bevel)" stroke-width="3.4"/>
<circle cx="120" cy="182" r="44" fill="url(#studio-monitor-cone)"/>
<g stroke="#8F8375" stroke-width="0.6" opacity="0.35">
<circle cx="120" cy="182" r="36"/>
<circle cx="120" cy="182" r="28"/>
</g>
<circle cx="122" cy="185" r="17" fill="#000" opacity="0.2"/>
<circle cx="120" cy="182" r="16" fill="url(#studio-monitor-head)" stroke="#8F8375" stroke-width="0.7"/>
<path d="M149 131.8h.1M178 182h.1M149 232.2h.1M91 232.2h.1M62 182h.1M91 131.8h.1M141.5 58.5h.1M141.5 101.5h.1M98.5 101.5h.1M98.5 58.5h.1" stroke="#A39E96" stroke-width="3.6"/>
<path d="M149 131.8h.1M178 182h.1M149 232.2h.1M91 232.2h.1M62 182h.1M91 131.8h.1M141.5 58.5h.1M141.5 101.5h.1M98.5 101.5h.1M98.5 58.5h.1" stroke="#1E1A18" stroke-width="1.4"/>
<path d="M82 256h76" stroke="#8F8375" stroke-width="8.6" opacity="0.5"/>
<path d="M82 256h76" stroke="#14110F" stroke-width="7"/>
<circle cx="180" cy="256" r="7" fill="url(#studio-monitor-glow)"/>
<circle cx="180" cy="256" r="2.2" fill="#FFF0C8"/>
</g>
</svg>`;
