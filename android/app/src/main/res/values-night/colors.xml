<resources>
    <color name="launch_background">#12152A</color>
    <color name="primary">#4FD1C5</color>
</resources>
