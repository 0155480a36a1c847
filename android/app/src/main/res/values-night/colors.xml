<resources>
    <color name="action">#C7FF70</color>
</resources>
