<resources>
    <color name="brand">#0A0963</color>
    <color name="action">#2724B8</color>
</resources>
