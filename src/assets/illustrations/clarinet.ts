export const clarinetSvg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 240 300">
<defs>
<linearGradient id="clarinet-cylinder">
<stop offset="0" stop-color="#fff" stop-opacity="0"/>
<stop offset="0.22" stop-color="#fff" stop-opacity="0.34"/>
<stop offset="0.46" stop-color="#fff" stop-opacity="0"/>
<stop offset="0.47" stop-color="#140A04" stop-opacity="0"/>
<stop offset="0.88" stop-color="#140A04" stop-opacity="0.4"/>
<stop offset="1" stop-color="#140A04" stop-opacity="0.24"/>
</linearGradient>
<linearGradient id="clarinet-steel">
<stop offset="0" stop-color="#9A958D"/>
<stop offset="0.24" stop-color="#F1EEE8"/>
<stop offset="0.55" stop-color="#B5B1A9"/>
<stop offset="0.86" stop-color="#716C66"/>
<stop offset="1" stop-color="#9A958D"/>
</linearGradient>
<radialGradient id="clarinet-ball" cx="0.36" cy="0.32" r="0.72">
<stop offset="0" stop-color="#FAF8F3"/>
<stop offset="0.5" stop-color="#BFBBB3"/>
<stop offset="1" stop-color="#716C66"/>
</radialGradient>
</defs>
<g fill="none" stroke-linecap="round" stroke-linejoin="round">
<g transform="translate(124.2 147.6) rotate(35) scale(0.94)">
<path d="M-8.5-112H8.5L9 106H-9Z" fill="currentColor"/>
<path d="M-8.5-112H8.5L9 106H-9Z" fill="url(#clarinet-cylinder)" stroke="#8F8375" stroke-opacity="0.8" stroke-width="0.8"/>
<path d="M-9 104C-10 126-15 142-26 156Q0 165 26 156C15 142 10 126 9 104Z" fill="currentColor"/>
<path d="M-9 104C-10 126-15 142-26 156Q0 165 26 156C15 142 10 126 9 104Z" fill="url(#clarinet-cylinder)" stroke="#8F8375" stroke-opacity="0.8" stroke-width="0.8"/>
<path d="M-8-133Q-12-122-9-110H9Q12-122 8-133Z" fill="currentColor"/>
<path d="M-8-133Q-12-122-9-110H9Q12-122 8-133Z" fill="url(#clarinet-cylinder)" stroke="#8F8375" stroke-opacity="0.8" stroke-width="0.8"/>
<path d="M-4.6-128V104Q-6 134-15 152" stroke="#fff" stroke-width="1.4" opacity="0.25"/>
<path d="M-7.4-134-6.6-154Q-3-160 2-172H5L7.4-134Z" fill="#3A3430" stroke="#8F8375" stroke-width="0.7"/>
<path d="M7.4-137 5.6-171" stroke="#EBC98E" stroke-width="1.6"/>
<g fill="url(#clarinet-steel)" stroke="#57504A" stroke-width="0.6">
<rect x="-8" y="-152" width="16" height="11" rx="1"/>
<rect x="-9.4" y="-135" width="18.8" height="4" rx="1"/>
<rect x="-10" y="-112" width="20" height="4" rx="1"/>
<rect x="-10" y="-8" width="20" height="5" rx="1"/>
<rect x="-10.6" y="102" width="21.2" height="5" rx="1"/>
<path d="M-26 154Q0 162 26 154l1 4Q0 168-27 158Z"/>
</g>
<path d="M8-149h4M8-144h4M8-76V-14M8 2V88M-10-92V-28M-13-70V-20M-10-6V76M-13-2V56M0-100v14M0 -70H8M0 -54H8M0 -38H8M0 10H8M0 26H8M0 42H8M0 88H8M-10 74h6" stroke="#57504A" stroke-width="2.6"/>
<path d="M8-149h4M8-144h4M8-76V-14M8 2V88M-10-92V-28M-13-70V-20M-10-6V76M-13-2V56M0-100v14M0 -70H8M0 -54H8M0 -38H8M0 10H8M0 26H8M0 42H8M0 88H8M-10 74h6" stroke="#DAD6CF" stroke-width="1.4"/>
<path d="M0-90v8M-10-28l3 5M-13-20l4 5M9-22 2-17M12-14v14M-2 54l8 2M-3 60l9 2" stroke="#57504A" stroke-width="4.4"/>
<path d="M0-90v8M-10-28l3 5M-13-20l4 5M9-22 2-17M12-14v14M-2 54l8 2M-3 60l9 2" stroke="#DAD6CF" stroke-width="3.2"/>
<path d="M0-70h.1M0-54h.1M0-38h.1M0 10h.1M0 26h.1M0 42h.1" stroke="#57504A" stroke-width="10.6"/>
<path d="M0-70h.1M0-54h.1M0-38h.1M0 10h.1M0 26h.1M0 42h.1" stroke="#E9E6E0" stroke-width="9.4"/>
<path d="M0-70h.1M0-54h.1M0-38h.1M0 10h.1M0 26h.1M0 42h.1" stroke="#14110F" stroke-width="5.6"/>
<g fill="url(#clarinet-ball)" stroke="#57504A" stroke-width="0.6">
<circle cx="0" cy="-101" r="3.4"/>
<circle cx="0" cy="-62" r="2.4"/>
<circle cx="0" cy="1" r="3"/>
<circle cx="-4" cy="74" r="5.6"/>
<circle cx="2" cy="90" r="5.8"/>
<circle cx="-10" cy="-92" r="3"/>
<circle cx="11" cy="68" r="4"/>
</g>
</g>
</g>
</svg>`;
