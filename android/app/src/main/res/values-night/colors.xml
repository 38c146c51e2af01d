<resources>
    <color name="app_background">#0E1514</color>
    <color name="app_primary">#5ED4D4</color>
</resources>
