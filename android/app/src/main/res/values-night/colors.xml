<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="app_background">#000000</color>
    <color name="app_text">#F5F5F5</color>
    <color name="app_accent">#FF8E6E</color>
</resources>
