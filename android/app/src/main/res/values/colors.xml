<resources>
    <color name="brand">#c00000</color>
    <color name="page">#f9fafb</color>
</resources>
