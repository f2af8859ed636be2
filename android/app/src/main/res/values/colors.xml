<?xml version="1.0" encoding="utf-8"?>
<!-- From src/theme/tokens.ts. -->
<resources>
    <color name="light_background">#FFFFFF</color>
    <color name="light_text">#111111</color>
    <color name="light_accent">#B5301A</color>

    <color name="app_background">@color/light_background</color>
    <color name="app_text">@color/light_text</color>
    <color name="app_accent">@color/light_accent</color>
</resources>
