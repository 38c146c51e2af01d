<resources>
    <color name="bootsplash_background">#0A5555</color>
    <color name="ic_launcher_background">#0A5555</color>
    <color name="app_background">#F7F5F2</color>
    <color name="app_primary">#0B6B6B</color>
</resources>
