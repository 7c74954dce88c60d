<!-- The palettes of src/theme/palettes.ts. -->
<resources>
    <color name="page">#F4F6F3</color>
    <color name="card">#FFFFFF</color>
    <color name="text_strong">#15201A</color>
    <color name="text_quiet">#5C6661</color>
    <color name="action">#2C7439</color>
    <color name="icon_background">#151718</color>
</resources>
