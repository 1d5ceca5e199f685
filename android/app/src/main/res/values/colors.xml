<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="brand">#23A2A4</color>
    <color name="primary">#008080</color>
    <color name="primary_dark">#075E5E</color>
</resources>
