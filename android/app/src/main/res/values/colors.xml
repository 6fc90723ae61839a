<resources>
    <color name="background">#F6F7FB</color>
    <color name="primary">#0F0F0F</color>
    <color name="gradient_end">#2E2619</color>
    <color name="accent_text">#7F611A</color>
</resources>
