export const harmonicaSvg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 240 300">
<defs>
<linearGradient id="harmonica-shade" x2="1" y2="0.8">
<stop offset="0" stop-color="#fff" stop-opacity="0.2"/>
<stop offset="0.4" stop-color="#fff" stop-opacity="0"/>
<stop offset="0.41" stop-color="#241004" stop-opacity="0"/>
<stop offset="1" stop-color="#241004" stop-opacity="0.3"/>
</linearGradient>
<linearGradient id="harmonica-chrome" x2="1" y2="1">
<stop offset="0" stop-color="#F1EEE8"/>
<stop offset="0.5" stop-color="#BFBBB3"/>
<stop offset="1" stop-color="#858079"/>
</linearGradient>
<linearGradient id="harmonica-jack" x2="0" y2="1">
<stop offset="0" stop-color="#A39E96"/>
<stop offset="0.3" stop-color="#F1EEE8"/>
<stop offset="1" stop-color="#716C66"/>
</linearGradient>
<radialGradient id="harmonica-ball" cx="0.36" cy="0.32" r="0.72">
<stop offset="0" stop-color="#FAF8F3"/>
<stop offset="0.5" stop-color="#BFBBB3"/>
<stop offset="1" stop-color="#716C66"/>
</radialGradient>
</defs>
<g fill="none" stroke-linecap="round" stroke-linejoin="round">
<g transform="translate(116.6 148.1) rotate(-32) scale(0.959)">
<path d="M-108 14-100-38H100L108 14V38H-108Z" fill="currentColor"/>
<path d="M-108 14-100-38H100L108 14V38H-108Z" fill="url(#harmonica-shade)" stroke="#8F8375" stroke-opacity="0.8" stroke-width="0.8"/>
<path d="M-108 14H108V38H-108Z" fill="#000" opacity="0.1"/>
<path d="M-106 12-99-37H99L106 12Z" fill="url(#harmonica-chrome)" stroke="#77726B" stroke-width="0.7"/>
<path d="M-87 13-82-36H88L94 13Z" fill="#000" opacity="0.2"/>
<path d="M-90 13-84-36Q-83-43-76-43H76Q83-43 84-36L90 13Z" fill="url(#harmonica-chrome)" stroke="#57504A" stroke-width="0.7"/>
<path d="M-90 14Q-90 0-82 0H82Q90 0 90 14Z" fill="url(#harmonica-jack)" stroke="#77726B" stroke-width="0.6"/>
<path d="M-90 38H90Q89 46 82 46H-82Q-89 46-90 38Z" fill="url(#harmonica-jack)" stroke="#57504A" stroke-width="0.7"/>
<path d="M-74-35H74L77-8H-77ZM-62-21H-34q6-8 12 0M62-21H34q-6 8-12 0M-16-21 0-29 16-21 0-13Z" stroke="#fff" stroke-width="0.8" opacity="0.6" transform="translate(0.6 0.8)"/>
<path d="M-74-35H74L77-8H-77ZM-62-21H-34q6-8 12 0M62-21H34q-6 8-12 0M-16-21 0-29 16-21 0-13Z" stroke="#716C66" stroke-width="0.9"/>
<path d="M-107 15.4H107M-107 37H107" stroke="#DDBE7C" stroke-width="2.4"/>
<path d="M-84.5 20h11.5v12.6h-11.5zM-67 20h11.5v12.6h-11.5zM-49.5 20h11.5v12.6h-11.5zM-32 20h11.5v12.6h-11.5zM-14.5 20h11.5v12.6h-11.5zM3 20h11.5v12.6h-11.5zM20.5 20h11.5v12.6h-11.5zM38 20h11.5v12.6h-11.5zM55.5 20h11.5v12.6h-11.5zM73 20h11.5v12.6h-11.5z" fill="#14110F" stroke="#8F8375" stroke-opacity="0.8" stroke-width="0.7"/>
<path d="M-84.5 32.6l2-3h9.5v3zM-67 32.6l2-3h9.5v3zM-49.5 32.6l2-3h9.5v3zM-32 32.6l2-3h9.5v3zM-14.5 32.6l2-3h9.5v3zM3 32.6l2-3h9.5v3zM20.5 32.6l2-3h9.5v3zM38 32.6l2-3h9.5v3zM55.5 32.6l2-3h9.5v3zM73 32.6l2-3h9.5v3z" fill="#B0853F" opacity="0.5"/>
<g fill="url(#harmonica-ball)" stroke="#57504A" stroke-width="0.6">
<circle cx="-95" cy="-12" r="4"/>
<circle cx="96" cy="-12" r="4"/>
</g>
<path d="M-97-14l4 4M94-10l4-4" stroke="#57504A" stroke-width="0.9"/>
</g>
</g>
</svg>`;
